import type { delivery as english } from '../en/delivery';
import type { Translation } from '../types';

export const delivery: Translation<typeof english> = {};
