import { largestText, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text, TextLimit } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { useOnline } from '../../../queries/connection';
import { useQueue } from '../../../queries/staff';

/** A server that answers with errors hides new orders just as one that can't be reached does. */
export function useServerLost(): boolean {
  const { errorUpdatedAt, dataUpdatedAt } = useQueue();
  return !useOnline() || errorUpdatedAt > dataUpdatedAt;
}

export function LostServerBar(): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <Row role="alert" aria-live="assertive" gap="lg" style={styles.bar}>
      <Icon name="wifi-off" color="onError" size={size.iconLarge} />
      <TextLimit value={largestText.bar}>
        <Column fill>
          <Text variant="heading" color="onError">
            {t('staff.alerts.lost')}
          </Text>
          <Text color="onError">{t('staff.alerts.lostHelp')}</Text>
        </Column>
      </TextLimit>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({ bar: { padding: space.lg, backgroundColor: colors.error } }));
