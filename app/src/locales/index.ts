import { createContext, use } from 'react';
import { translators, type Translator } from './translator';

export { translators, type TextKey, type Translator } from './translator';

export const TranslatorContext = createContext(translators.en);

export function useI18n(): Translator {
  return use(TranslatorContext);
}
