import type { Theme } from '@react-navigation/native';
import type { Palette } from './tokens';
import type { Typography } from './typography';

export function navigationTheme(dark: boolean, colors: Palette, { family }: Typography): Theme {
  const regular = { fontFamily: family.regular, fontWeight: '400' } as const;
  const bold = { fontFamily: family.bold, fontWeight: '400' } as const;
  return {
    dark,
    colors: {
      primary: colors.green,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.error,
    },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
}
