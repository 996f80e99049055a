import { translators, type Translator } from './translator';

export const usualReasons = {
  rejected: ['soldOut', 'busy', 'closing'],
  cancelled: ['asked', 'soldOut', 'noShow', 'undelivered'],
} as const;

/** A usual reason is stored in the cashier's language and shown in the reader's. Any other stays as typed. */
export function reasonText(reason: string, t: Translator['t']): string {
  const usual = Object.values(usualReasons)
    .flat()
    .map((name) => `staff.reasons.${name}` as const)
    .find((key) => Object.values(translators).some((cashier) => cashier.t(key) === reason));
  return usual ? t(usual) : reason;
}
