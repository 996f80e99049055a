import { createRequire } from 'node:module';

// The app's package is CommonJS, whose TypeScript files cannot be imported by name from here.
const require = createRequire(import.meta.url);
require('../../app/src/locales/deferred.ts');

/** The app's own texts, so that one journey runs in each language. */
export const {
  translators,
}: typeof import('../../app/src/locales/translator') = require('../../app/src/locales/translator.ts');

export const locales = ['en', 'ar'] as const;
