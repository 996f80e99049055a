import type { staff as english } from '../en/staff';
import type { Translation } from '../types';

export const staff: Translation<typeof english> = {};
