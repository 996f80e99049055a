import type { Category } from '@burger/domain';
import { categoryInputSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useI18n } from '../../../locales';
import { EditorDialog } from '../editing/EditorDialog';
import { BilingualFields } from '../editing/fields';

export function CategoryDialog({
  category,
  onClose,
}: {
  category: Partial<Category>;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const { id, nameAr = '', nameEn = '' } = category;
  const form = useForm({ resolver: zodResolver(categoryInputSchema), defaultValues: { nameAr, nameEn } });
  return (
    <EditorDialog collection="categories" id={id} form={form} onClose={onClose}>
      <BilingualFields name="name" label={t('editor.name')} />
    </EditorDialog>
  );
}
