import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles';

/** Declares the faces. The browser fetches each only when text needs it, and never waits for one. */
export async function loadFonts(): Promise<void> {
  for (const [family, file] of Object.entries({ ...fontFiles.latin, ...fontFiles.arabic })) {
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' }));
  }
}
