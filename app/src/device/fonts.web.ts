import type { Script } from '@burger/theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles';

/** Fetches one script's faces while the first screen is drawn, and the other's when text needs them. Waits for none. */
export async function loadFonts(first: Script): Promise<void> {
  for (const [family, file] of Object.entries({ ...fontFiles.latin, ...fontFiles.arabic })) {
    const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' });
    document.fonts.add(face);
    if (family in fontFiles[first]) face.load().catch(console.warn);
  }
  MaterialCommunityIcons.loadFont().catch(console.warn);
}
