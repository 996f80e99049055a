export const favourites = {
  add: { items: 'Add to favourites', orders: 'Save as a usual' },
  remove: { items: 'Remove from favourites', orders: 'Remove from usuals' },
  items: 'Favourite items',
  usuals: 'Your usuals',
  empty: 'No favourites yet',
  emptyHelp: 'Tap the heart on an item or a past order to keep it here.',
};
