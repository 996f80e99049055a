import { size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';

const parts = ['items', 'options', 'categories'] as const;
export type Part = (typeof parts)[number];

export function PartTabs({ value, onChange }: { value: Part; onChange: (part: Part) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
      <Row gap="xs" role="tablist">
        {parts.map((part) => (
          <Touchable
            key={part}
            role="tab"
            aria-selected={part === value}
            onPress={() => onChange(part)}
            style={[styles.tab, part === value && styles.chosen]}
          >
            <Text variant="label" bold color={part === value ? 'green' : 'muted'}>
              {t(`editor.${part}.title`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: space.page,
    marginBottom: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  tab: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderBottomWidth: 2 * size.hairline,
    borderColor: 'transparent',
    outlineOffset: -2 * size.hairline,
  },
  chosen: { borderColor: colors.green },
}));
