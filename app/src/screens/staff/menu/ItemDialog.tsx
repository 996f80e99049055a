import type { ItemInput, Menu, MenuItem } from '@burger/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useI18n } from '../../../locales';
import { EditorDialog } from '../editing/EditorDialog';
import { AmountField, BilingualFields, PillsField, SideBySide, SwitchField } from '../editing/fields';
import { PhotoField } from '../editing/PhotoField';
import { itemFormSchema, itemValues, type ItemValues } from './itemForm';
import { NutritionFields } from './NutritionFields';
import { OptionGroups } from './OptionGroups';

type Props = {
  menu: Menu;
  /** A new item has only its category. */
  item: Partial<MenuItem>;
  onSaved: (input: ItemInput) => void;
  onClose: () => void;
};

export function ItemDialog({ menu, item, onSaved, onClose }: Props): ReactNode {
  const { t, name } = useI18n();
  const form = useForm<ItemValues, unknown, ItemInput>({
    resolver: zodResolver(itemFormSchema),
    defaultValues: itemValues(item),
  });
  const categories = menu.categories.map((category) => ({ value: category.id, label: name(category) }));
  return (
    <EditorDialog wide collection="items" id={item.id} form={form} onSaved={onSaved} onClose={onClose}>
      <PhotoField aspectRatio={4 / 3} hint={t('editor.items.photoHint')} />
      <BilingualFields name="name" label={t('editor.name')} />
      <BilingualFields multiline name="desc" label={t('editor.items.description')} />
      <SideBySide>
        <AmountField name="priceHalalas" label={t('editor.items.price')} hint={t('common.vatIncluded')} />
        <SwitchField
          name="countsForStamp"
          label={t('editor.items.stamp')}
          description={t('editor.items.stampHint')}
        />
      </SideBySide>
      <PillsField name="categoryId" label={t('editor.items.category')} options={categories} />
      <OptionGroups
        sources={menu.items.filter(({ id, optionGroups }) => id !== item.id && optionGroups.length > 0)}
      />
      <NutritionFields />
    </EditorDialog>
  );
}
