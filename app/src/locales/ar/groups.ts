import type { groups as english } from '../en/groups';
import type { Translation } from '../types';

export const groups: Translation<typeof english> = {};
