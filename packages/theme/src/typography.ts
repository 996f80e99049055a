import { Platform } from 'react-native';
import { fontFamilies, fontSize, leading, type Script, type Weight } from './tokens';

export type TextSize = keyof typeof fontSize;
export type Typography = {
  family: Record<Weight, string>;
  sizes: Record<TextSize, { fontSize: number; lineHeight: number }>;
};

// A browser shows the system's face until ours arrives; a phone takes one name only.
const withFallback = (family: string): string =>
  Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;

export function typographyFor(script: Script): Typography {
  const step = (name: TextSize) => ({
    fontSize: fontSize[name],
    lineHeight: Math.round(fontSize[name] * leading[script]),
  });
  const { regular, bold } = fontFamilies[script];
  return {
    family: { regular: withFallback(regular), bold: withFallback(bold) },
    sizes: {
      caption: step('caption'),
      label: step('label'),
      body: step('body'),
      heading: step('heading'),
      title: step('title'),
      display: step('display'),
    },
  };
}
