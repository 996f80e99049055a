import type { cart as english } from '../en/cart';
import type { Translation } from '../types';

export const cart: Translation<typeof english> = {};
