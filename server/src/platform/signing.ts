import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config';

/** `use` keeps a signature made for one purpose from passing for another. */
export const signatureOf = ({ secret }: Config, use: string, value: string): string =>
  createHmac('sha256', secret).update(`${use}\n${value}`).digest('base64url');

export function isSignatureOf(config: Config, use: string, value: string, signature: string): boolean {
  const expected = Buffer.from(signatureOf(config, use, value));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export const signToken = (config: Config, use: string, value: string): string =>
  `${value}.${signatureOf(config, use, value)}`;

export function readToken(config: Config, use: string, token: string): string | null {
  const dot = token.lastIndexOf('.');
  const value = token.slice(0, dot);
  return isSignatureOf(config, use, value, token.slice(dot + 1)) ? value : null;
}
