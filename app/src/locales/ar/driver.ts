import type { driver as english } from '../en/driver';
import type { Translation } from '../types';

export const driver: Translation<typeof english> = {};
