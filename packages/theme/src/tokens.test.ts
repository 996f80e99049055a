import { describe, expect, test } from 'vitest';
import { palettes, tones, workplaceColors } from './tokens';

function luminance(hex: string) {
  const linear = (start: number) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrast(pair: string[]) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  test.each([
    ['customers', palettes[scheme]],
    ['staff', { ...palettes[scheme], ...workplaceColors[scheme] }],
  ])('gives %s a text contrast of 4.5 on every ground', (_, colors) => {
    const grounds = [colors.page, colors.surface, colors.chip, colors.tint];
    const inks = [colors.text, colors.muted, colors.green, colors.error];
    const pairs = [
      ...grounds.flatMap((ground) => inks.map((ink) => [ink, ground])),
      ...Object.values(tones[scheme]).map(({ text, fill }) => [text, fill]),
      [colors.onPrimary, colors.primary],
      [colors.onAccent, colors.accent],
      [colors.onInverse, colors.inverse],
      [colors.inverseAction, colors.inverse],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });
});
