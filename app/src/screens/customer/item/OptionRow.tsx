import type { Option, OptionGroup } from '@burger/domain';
import { memo, type ReactNode } from 'react';
import { CheckRow, RadioRow } from '../../../components/ChoiceRows';
import { choiceText } from '../../../components/LineChoices';
import { useI18n } from '../../../locales';

type Props = {
  group: OptionGroup;
  option: Option;
  checked: boolean;
  /** The group has as many choices as it takes. */
  full: boolean;
  onToggle: (group: OptionGroup, optionId: string) => void;
};

export const takesExactlyOne = ({ min, max }: OptionGroup): boolean => min === 1 && max === 1;

/** Memoised, so that a tap draws one row again and not all of them. */
export const OptionRow = memo(function OptionRow({
  group,
  option,
  checked,
  full,
  onToggle,
}: Props): ReactNode {
  const i18n = useI18n();
  const { t, name, money } = i18n;
  const price = option.priceHalalas > 0 ? `+ ${money(option.priceHalalas)}` : undefined;
  const row = {
    checked,
    label: group.kind === 'remove' ? choiceText({ ...option, kind: group.kind }, i18n) : name(option),
    value: option.available ? price : t('common.soldOut'),
    disabled: !checked && (full || !option.available),
  };
  const toggle = (): void => onToggle(group, option.id);
  return takesExactlyOne(group) ? (
    <RadioRow {...row} onPress={toggle} />
  ) : (
    <CheckRow {...row} onChange={toggle} />
  );
});
