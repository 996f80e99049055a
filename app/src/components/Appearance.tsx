import { createTheme } from '@burger/theme';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { applyColorScheme } from '../device/colorScheme';
import { directionProps } from '../device/direction';
import { textScale } from '../device/textScale';
import { TranslatorContext, translators } from '../locales';
import { useAppSelector } from '../store';
import { Icon, type IconName } from './Icon';
import { ThemeContext } from './theme';

const paperSettings = {
  // In a browser the ripple lays the page out again at each press, so `Touchable` shows a tint.
  rippleEffectEnabled: Platform.OS !== 'web',
  // Paper's own icons reach a screen reader as nameless pictures.
  icon: ({ name }: { name: string }) => <Icon name={name as IconName} color="muted" />,
};

/** Gives everything below it the chosen language, direction and theme. */
export function Appearance({ children }: PropsWithChildren): ReactNode {
  const locale = useAppSelector((state) => state.settings.locale);
  const preference = useAppSelector((state) => state.settings.theme);
  const atWork = useAppSelector(({ session: { user } }) => user !== null && user.role !== 'customer');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => createTheme(scheme, locale === 'ar' ? 'arabic' : 'latin', { workplace: atWork, textScale }),
    [scheme, locale, atWork],
  );
  useEffect(() => applyColorScheme(scheme), [scheme]);
  const direction = directionProps(translators[locale].direction);
  return (
    <TranslatorContext value={translators[locale]}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <View {...direction} style={[direction.style, styles.fill, { backgroundColor: theme.colors.page }]}>
          <PaperProvider theme={theme.paper} settings={paperSettings}>
            {children}
          </PaperProvider>
        </View>
      </ThemeContext>
    </TranslatorContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
