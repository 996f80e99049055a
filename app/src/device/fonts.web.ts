import { SECOND } from '@burger/domain';
import type { Script } from '@burger/theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles';

const RETRY_AFTER = 3 * SECOND;

const textFiles = { ...fontFiles.latin, ...fontFiles.arabic };
const files: Record<string, string | number> = { ...textFiles, ...MaterialCommunityIcons.font };

function addFace(family: string, file: string | number): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' });
  document.fonts.add(face);
  return face;
}

/** A browser never asks again for a font that was lost on the way, and every icon would stay a box. */
function replaceLost({ fontfaces }: FontFaceSetLoadEvent): void {
  for (const lost of fontfaces) {
    const family = lost.family.replaceAll('"', '');
    const file = files[family];
    document.fonts.delete(lost);
    if (file) setTimeout(() => addFace(family, file), RETRY_AFTER);
  }
}

/** Fetches one script's faces while the first screen is drawn, and the other's when text needs them. Waits for none. */
export async function loadFonts(first: Script): Promise<void> {
  document.fonts.addEventListener('loadingerror', replaceLost);
  MaterialCommunityIcons.loadFont().catch(console.warn);
  for (const [family, file] of Object.entries(textFiles)) {
    const face = addFace(family, file);
    if (family in fontFiles[first]) face.load().catch(console.warn);
  }
}
