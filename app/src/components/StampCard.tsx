import { STAMPS_PER_REWARD, type StampCard as Stamps } from '@burger/domain';
import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useI18n } from '../locales';
import { Banner } from './Banner';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';
import { useTheme } from './theme';

const PER_ROW = STAMPS_PER_REWARD / 2;
const rows = [0, PER_ROW].map((first) => Array.from({ length: PER_ROW }, (_, index) => first + index + 1));

function Stamp({ earned, last }: { earned: boolean; last: boolean }): ReactNode {
  const { colors } = useTheme();
  const emptyInk = last ? colors.accent : colors.hairline;
  return (
    <Svg width={size.target} height={size.target} viewBox="0 0 48 48">
      {earned ? (
        <Circle cx={24} cy={24} r={24} fill={colors.primary} />
      ) : (
        <Circle
          cx={24}
          cy={24}
          r={23}
          fill="none"
          stroke={last ? colors.accent : colors.outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <G fill={earned ? colors.onPrimary : emptyInk}>
        <Path d="M12 22c0-6 5-9 12-9s12 3 12 9z" />
        <Rect x={10} y={24} width={28} height={4} rx={2} />
        <Path d="M12 30h24c0 3-2 5-5 5H17c-3 0-5-2-5-5z" />
      </G>
    </Svg>
  );
}

export function StampCard({ card: { stamps, rewardsAvailable } }: { card: Stamps }): ReactNode {
  const { t } = useI18n();
  const progress = t('stamps.progress', { stamps, total: STAMPS_PER_REWARD });
  return (
    <Card testID="stamp-card">
      <Column gap="md">
        <Row spread wrap>
          <Heading>{t('stamps.title')}</Heading>
          <Text variant="label" bold color="green">
            {progress}
          </Text>
        </Row>
        <Column gap="md" aria-hidden>
          {rows.map((row) => (
            <Row key={row[0]} gap="xs" spread>
              {row.map((place) => (
                <Stamp key={place} earned={place <= stamps} last={place === STAMPS_PER_REWARD} />
              ))}
            </Row>
          ))}
        </Column>
        <Text variant="label" color="muted">
          {t('stamps.toGo', { count: STAMPS_PER_REWARD - stamps })}
        </Text>
        {rewardsAvailable > 0 && (
          <Banner
            tone="success"
            icon="gift-outline"
            message={t('stamps.rewards', { count: rewardsAvailable })}
          />
        )}
      </Column>
    </Card>
  );
}
