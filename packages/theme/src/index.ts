import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { navigationTheme } from './navigation';
import { paperTheme } from './paper';
import { palettes, tones, type Palette, type Scheme, type Script, type Tones } from './tokens';
import { typographyFor, type Typography } from './typography';

export * from './tokens';
export type { TextSize, Typography } from './typography';

export type Theme = {
  dark: boolean;
  colors: Palette;
  tones: Tones;
  type: Typography;
  paper: MD3Theme;
  navigation: NavigationTheme;
};

/** `workplace` is the staff's and drivers' look: the same theme on the pale green page. */
export function createTheme(scheme: Scheme, script: Script, workplace = false): Theme {
  const dark = scheme === 'dark';
  const palette = palettes[scheme];
  const colors = workplace ? { ...palette, page: palette.staffPage } : palette;
  const type = typographyFor(script);
  return {
    dark,
    colors,
    tones: tones[scheme],
    type,
    paper: paperTheme(dark, colors, tones[scheme], type),
    navigation: navigationTheme(dark, colors, type),
  };
}
