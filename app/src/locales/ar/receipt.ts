import type { receipt as english } from '../en/receipt';
import type { Translation } from '../types';

export const receipt: Translation<typeof english> = {};
