import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { navigationTheme } from './navigation';
import { paperTheme } from './paper';
import {
  palettes,
  tones,
  workplaceColors,
  type Palette,
  type Scheme,
  type Script,
  type Tones,
} from './tokens';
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

type Variation = {
  /** The staff's and drivers' look. */
  workplace?: boolean;
  /** Enlarges the type, where the platform does not do so by itself. */
  textScale?: number;
};

export function createTheme(
  scheme: Scheme,
  script: Script,
  { workplace, textScale = 1 }: Variation = {},
): Theme {
  const dark = scheme === 'dark';
  const colors = { ...palettes[scheme], ...(workplace && workplaceColors[scheme]) };
  const type = typographyFor(script, textScale);
  return {
    dark,
    colors,
    tones: tones[scheme],
    type,
    paper: paperTheme(dark, colors, tones[scheme], type),
    navigation: navigationTheme(dark, colors, type),
  };
}
