import { largestText, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text, TextLimit } from '../components/Text';
import { makeStyles } from '../components/theme';
import { useI18n } from '../locales';
import { useBranch } from '../queries/branch';
import { useMe } from '../queries/me';

export function StaffTopBar(): ReactNode {
  const styles = useStyles();
  const { t, name } = useI18n();
  const branch = useBranch().data;
  const me = useMe();
  return (
    <TextLimit value={largestText.bar}>
      <Row gap="md" style={styles.bar}>
        <Icon name="hamburger" color="green" />
        <Text variant="heading" color="green" numberOfLines={1} style={styles.brand}>
          {branch ? name(branch) : t('common.appName')}
        </Text>
        <Text variant="label" color="muted" numberOfLines={1} style={styles.person}>
          {me.name}
        </Text>
      </Row>
    </TextLimit>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: size.control,
    paddingHorizontal: space.page + space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  brand: { flex: 1 },
  person: { maxWidth: '35%' },
}));
