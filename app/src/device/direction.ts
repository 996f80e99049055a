import type { Locale } from '@burger/domain';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle, type ViewProps } from 'react-native';
import { directionOf, type Direction } from '../locales/direction';
import { storage } from './storage';

const RELOADED_FOR = 'reloadedForDirection';

/** A phone changes direction only at start-up, so this reloads the app: once, in case the change does not take. */
export async function applyLanguage(locale: Locale, beforeReload: () => Promise<void>): Promise<void> {
  const direction = directionOf(locale);
  const rightToLeft = direction === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL === rightToLeft) return storage.removeItem(RELOADED_FOR);
  if ((await storage.getItem(RELOADED_FOR)) === direction) return;
  await storage.setItem(RELOADED_FOR, direction);
  await beforeReload();
  await reloadAppAsync('The layout direction changed');
}

/** Props for a view that lays its children out in the given direction. */
export function directionProps(direction: Direction): ViewProps {
  return { style: { direction } };
}

/** Where a line of text starts. React Native mirrors `left` in a right-to-left layout. */
export const textStart: TextStyle['textAlign'] = 'left';
