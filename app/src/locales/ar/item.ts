import type { item as english } from '../en/item';
import type { Translation } from '../types';

export const item: Translation<typeof english> = {};
