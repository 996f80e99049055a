import { brand, radius, size, space } from '@burger/theme';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import badge from '../../../assets/splash.png';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useI18n } from '../../locales';
import { useBranch } from '../../queries/branch';

export function Wordmark(): ReactNode {
  const { t, name } = useI18n();
  const branch = useBranch().data;
  return (
    <Column gap="xs" style={styles.mark}>
      <Image source={badge} accessibilityLabel="" style={styles.badge} />
      <Heading aria-level={1} variant="display" align="center" style={styles.words}>
        {branch?.isSetUp ? name(branch) : t('common.appName')}
      </Heading>
      <Text align="center" style={styles.words}>
        {t('signIn.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingHorizontal: space.xl },
  badge: { width: size.photo, height: size.photo, marginBottom: space.sm, borderRadius: radius.pill },
  words: { color: brand.cream },
});
