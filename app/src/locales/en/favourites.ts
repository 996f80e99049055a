export const favourites = {
  emptyTitle: 'No favourites yet',
  emptyMessage: 'Tap the heart on anything you love and it will wait for you here.',
};
