import AsyncStorage from '@react-native-async-storage/async-storage';
import { profile } from './profile';

export const scoped = (key: string): string => `${profile ?? 'burger'}:${key}`;

/** AsyncStorage, kept apart for each of the demo's profiles. */
export const storage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(scoped(key)),
  setItem: (key: string, value: string): Promise<void> => AsyncStorage.setItem(scoped(key), value),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(scoped(key)),
};
