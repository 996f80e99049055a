import type { wallet as english } from '../en/wallet';
import type { Translation } from '../types';

export const wallet: Translation<typeof english> = {
  emptyTitle: 'محفظتك فاضية',
  emptyMessage: 'رصيدك ومبالغك المسترجعة وأختامك تظهر هنا.',
};
