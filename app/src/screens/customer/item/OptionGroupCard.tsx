import type { Option, OptionGroup, Problem } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CheckRow, RadioRow } from '../../../components/ChoiceRows';
import { choiceText } from '../../../components/LineChoices';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Heading, Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n, type TextKey, type Translator } from '../../../locales';

type Props = {
  group: OptionGroup;
  optionIds: string[];
  problem: Problem | undefined;
  onToggle: (optionId: string) => void;
};

function ruleKey({ min, max }: OptionGroup): TextKey {
  if (min === max) return 'item.exactly';
  return min === 0 ? 'item.upTo' : 'item.between';
}

function problemText({ code }: Problem, { min, max }: OptionGroup, { t }: Translator): string {
  if (code === 'choice_missing') return t('item.missing', { count: min });
  return code === 'too_many_choices' ? t('item.tooMany', { count: max }) : t('item.choiceSoldOut');
}

export function OptionGroupCard({ group, optionIds, problem, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const i18n = useI18n();
  const { t, name, money } = i18n;
  const { kind, min, max, options } = group;
  const count = options.filter(({ id }) => optionIds.includes(id)).length;
  const single = min === 1 && max === 1;
  const full = max !== 1 && count >= max;

  const row = (option: Option): ReactNode => {
    const checked = optionIds.includes(option.id);
    const price = option.priceHalalas > 0 ? `+ ${money(option.priceHalalas)}` : undefined;
    const shared = {
      checked,
      label: kind === 'remove' ? choiceText({ ...option, kind }, i18n) : name(option),
      value: option.available ? price : t('common.soldOut'),
      disabled: !checked && (full || !option.available),
    };
    const toggle = (): void => onToggle(option.id);
    return single ? (
      <RadioRow key={option.id} {...shared} onPress={toggle} />
    ) : (
      <CheckRow key={option.id} {...shared} onChange={toggle} />
    );
  };

  return (
    <Card style={[styles.card, problem && styles.flagged]}>
      <Row>
        <Column fill>
          <Heading>{name(group)}</Heading>
          <Text variant="label" color="muted">
            {t(ruleKey(group), { min, max })}
          </Text>
        </Column>
        {min === 0 && <Tag label={t('item.optional')} />}
        {count < min && <Tag tone="warning" label={t('item.required')} />}
        {min > 0 && count >= min && <Tag tone="success" icon="check" label={t('item.chosen')} />}
      </Row>
      {problem && <Banner tone="danger" message={problemText(problem, group, i18n)} />}
      <View role={single ? 'radiogroup' : 'group'} aria-label={name(group)}>
        {options.map(row)}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingBottom: space.sm },
  flagged: { borderColor: colors.error },
}));
