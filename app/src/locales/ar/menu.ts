import type { menu as english } from '../en/menu';
import type { Translation } from '../types';

export const menu: Translation<typeof english> = {};
