import type { favourites as english } from '../en/favourites';
import type { Translation } from '../types';

export const favourites: Translation<typeof english> = {
  emptyTitle: 'ما عندك مفضلة إلى الآن',
  emptyMessage: 'اضغط القلب على أي صنف يعجبك وتلقاه هنا.',
};
