import { largestText } from '@burger/theme';

const USUAL_PIXELS = 16;
const chosenPixels = parseFloat(getComputedStyle(document.documentElement).fontSize);

/** The browser's text size, which sizes in pixels would otherwise ignore. */
export const textScale = Math.max(1, Math.min(chosenPixels / USUAL_PIXELS, largestText.page));
