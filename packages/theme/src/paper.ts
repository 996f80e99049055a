import type { MD3Theme } from 'react-native-paper';
import type { Palette, Tones, Weight } from './tokens';
import type { TextSize, Typography } from './typography';

// Written out in full: importing Paper's own themes would pull in all of Paper.
function paperColors(colors: Palette, tones: Tones): MD3Theme['colors'] {
  const { surface } = colors;
  return {
    primary: colors.green,
    onPrimary: colors.page,
    primaryContainer: colors.primary,
    onPrimaryContainer: colors.onPrimary,
    secondary: colors.green,
    onSecondary: colors.page,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.text,
    tertiary: colors.accent,
    onTertiary: colors.onAccent,
    tertiaryContainer: tones.warning.fill,
    onTertiaryContainer: tones.warning.text,
    error: colors.error,
    onError: colors.onError,
    errorContainer: tones.danger.fill,
    onErrorContainer: tones.danger.text,
    background: colors.page,
    onBackground: colors.text,
    surface,
    onSurface: colors.text,
    surfaceVariant: colors.chip,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.skeleton,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    inverseSurface: colors.inverse,
    inverseOnSurface: colors.onInverse,
    inversePrimary: colors.inverseAction,
    shadow: colors.backdrop,
    scrim: colors.backdrop,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function paperFonts({ family, sizes }: Typography): MD3Theme['fonts'] {
  const face = (weight: Weight) => ({
    fontFamily: family[weight],
    fontWeight: '400' as const,
    letterSpacing: 0,
  });
  const font = (textSize: TextSize, weight: Weight) => ({ ...face(weight), ...sizes[textSize] });
  return {
    default: face('regular'),
    displayLarge: font('display', 'bold'),
    displayMedium: font('display', 'bold'),
    displaySmall: font('display', 'bold'),
    headlineLarge: font('display', 'bold'),
    headlineMedium: font('title', 'bold'),
    headlineSmall: font('title', 'bold'),
    titleLarge: font('heading', 'bold'),
    titleMedium: font('body', 'bold'),
    titleSmall: font('label', 'bold'),
    labelLarge: font('label', 'bold'),
    labelMedium: font('caption', 'bold'),
    labelSmall: font('caption', 'bold'),
    bodyLarge: font('body', 'regular'),
    bodyMedium: font('label', 'regular'),
    bodySmall: font('caption', 'regular'),
  };
}

export function paperTheme(dark: boolean, colors: Palette, tones: Tones, type: Typography): MD3Theme {
  return {
    version: 3,
    isV3: true,
    dark,
    roundness: 4,
    animation: { scale: 1 },
    colors: paperColors(colors, tones),
    fonts: paperFonts(type),
  };
}
