import type { Locale } from '@burger/domain';
import { I18nManager } from 'react-native';
import { directionOf, type Direction } from '../locales/direction';

export async function applyLanguage(locale: Locale): Promise<void> {
  const dir = directionOf(locale);
  Object.assign(document.documentElement, { dir, lang: locale });
  // The browser's I18nManager is a stub that always says left to right, and libraries ask it.
  const constants = { isRTL: dir === 'rtl' };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
}

export function directionProps(direction: Direction): { dir: Direction } {
  return { dir: direction };
}

export const textStart = 'start';
