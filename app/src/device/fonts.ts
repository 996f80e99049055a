import type { Script } from '@burger/theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { fontFiles } from './fontFiles';

export function loadFonts(_first: Script): Promise<void> {
  return loadAsync({ ...fontFiles.latin, ...fontFiles.arabic, ...MaterialCommunityIcons.font });
}
