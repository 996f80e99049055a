import type { OptionGroup, Problem } from '@burger/domain';
import { space } from '@burger/theme';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Heading, Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n, type TextKey, type Translator } from '../../../locales';
import { OptionRow, takesExactlyOne } from './OptionRow';

type Props = {
  group: OptionGroup;
  optionIds: string[] | undefined;
  problem: Problem | undefined;
  onToggle: (group: OptionGroup, optionId: string) => void;
};

function ruleKey(min: number, max: number): TextKey {
  if (min === max) return 'item.exactly';
  return min === 0 ? 'item.upTo' : 'item.between';
}

function problemText({ code }: Problem, { min, max }: OptionGroup, { t }: Translator): string {
  if (code === 'choice_missing') return t('item.missing', { count: min });
  return code === 'too_many_choices' ? t('item.tooMany', { count: max }) : t('item.choiceSoldOut');
}

export const OptionGroupCard = memo(function OptionGroupCard({
  group,
  optionIds = [],
  problem,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const i18n = useI18n();
  const { t, name } = i18n;
  const { min, options } = group;
  const max = Math.min(group.max, options.length);
  const count = options.filter(({ id }) => optionIds.includes(id)).length;
  const full = max !== 1 && count >= max;

  return (
    <Card style={[styles.card, problem && styles.flagged]}>
      <Row wrap>
        <Column fill style={styles.words}>
          <Heading>{name(group)}</Heading>
          <Text variant="label" color="muted">
            {t(ruleKey(min, max), { min, max })}
          </Text>
        </Column>
        {min === 0 && <Tag label={t('item.optional')} />}
        {count < min && <Tag tone="warning" label={t('item.required')} />}
        {min > 0 && count >= min && <Tag tone="success" icon="check" label={t('item.chosen')} />}
      </Row>
      {problem && <Banner tone="danger" message={problemText(problem, group, i18n)} />}
      <View role={takesExactlyOne(group) ? 'radiogroup' : 'group'} aria-label={name(group)}>
        {options.map((option) => (
          <OptionRow
            key={option.id}
            group={group}
            option={option}
            checked={optionIds.includes(option.id)}
            full={full}
            onToggle={onToggle}
          />
        ))}
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingBottom: space.sm },
  words: { minWidth: '60%' },
  flagged: { borderColor: colors.error },
}));
