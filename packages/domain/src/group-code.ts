import { latinDigits } from './typed-input';

/** Without 0, O, 1, I and L, which look alike. */
export const GROUP_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const GROUP_CODE_LENGTH = 8;

/** Takes the code in any letter case, with spaces or dashes, or inside its link. */
export function parseGroupCode(typed: string): string | null {
  const linked = /group\/(\w+)/.exec(typed)?.[1];
  const code = latinDigits(linked ?? typed)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
  return code.length === GROUP_CODE_LENGTH && [...code].every((sign) => GROUP_CODE_ALPHABET.includes(sign))
    ? code
    : null;
}
