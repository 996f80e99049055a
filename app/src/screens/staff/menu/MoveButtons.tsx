import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';

type Props = { name: string; first: boolean; last: boolean; onMove: (step: number) => void };

export function MoveButtons({ name, first, last, onMove }: Props): ReactNode {
  const { t } = useI18n();
  if (first && last) return null;
  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={t('editor.moveUp', { name })}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('editor.moveDown', { name })}
        disabled={last}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
