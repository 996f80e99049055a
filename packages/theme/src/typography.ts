import { Platform } from 'react-native';
import { fontFamilies, fontSize, leading, type Script, type Weight } from './tokens';

export type TextSize = keyof typeof fontSize;
type Metrics = { fontSize: number; lineHeight: number };
export type Typography = {
  family: Record<Weight, string>;
  sizes: Record<TextSize, Metrics>;
  /** A size that the browser's text setting enlarges no further than `limit`. */
  sizeUpTo: (name: TextSize, limit: number) => Metrics;
};

// A browser shows the system's face until ours arrives; a phone takes one name only.
const withFallback = (family: string): string =>
  Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;

export function typographyFor(script: Script, scale: number): Typography {
  const step = (name: TextSize, limit = scale): Metrics => {
    const scaled = fontSize[name] * Math.min(scale, limit);
    return { fontSize: scaled, lineHeight: Math.round(scaled * leading[script]) };
  };
  const { regular, bold } = fontFamilies[script];
  return {
    family: { regular: withFallback(regular), bold: withFallback(bold) },
    sizeUpTo: step,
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
