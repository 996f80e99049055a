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

/** A phone takes one name only. A browser adds our Arabic face, for what people type, and the system's until they arrive. */
function familyOf(script: Script, weight: Weight): string {
  const own = fontFamilies[script][weight];
  return Platform.OS === 'web' ? `${own}, ${fontFamilies.arabic[weight]}, system-ui, sans-serif` : own;
}

export function typographyFor(script: Script, scale: number): Typography {
  const step = (name: TextSize, limit = scale): Metrics => {
    const scaled = fontSize[name] * Math.min(scale, limit);
    return { fontSize: scaled, lineHeight: Math.round(scaled * leading[script]) };
  };
  return {
    family: { regular: familyOf(script, 'regular'), bold: familyOf(script, 'bold') },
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
