import { latinDigits } from './typed-input';

/** Decomposing splits the hamza off أ إ آ, so dropping marks makes them one letter. */
export const foldForSearch = (text: string): string =>
  latinDigits(text)
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}ـ]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .toLowerCase();

/** Folds each entry once, and finds those that hold every word of a query. */
export function createSearch<T>(
  entries: readonly T[],
  textsOf: (entry: T) => string[],
): (query: string) => T[] {
  const folded = entries.map((entry) => ({ entry, text: foldForSearch(textsOf(entry).join(' ')) }));
  return (query) => {
    const words = foldForSearch(query).split(/\s+/);
    return folded.filter(({ text }) => words.every((word) => text.includes(word))).map(({ entry }) => entry);
  };
}
