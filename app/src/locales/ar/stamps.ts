import type { stamps as english } from '../en/stamps';
import type { Translation } from '../types';

export const stamps: Translation<typeof english> = {};
