import type { checkout as english } from '../en/checkout';
import type { Translation } from '../types';

export const checkout: Translation<typeof english> = {};
