import { space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';

/** A keyboard's way past the whole menu. It comes before everything in the tabs, and shows only with the focus. */
export function CartShortcut(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [focused, setFocused] = useState(false);
  return (
    <PillButton
      small
      label={t('cart.skipTo')}
      onPress={() => navigation.navigate('Cart')}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.floating, !focused && styles.unseen]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: space.sm, start: space.page, zIndex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
