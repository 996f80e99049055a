export const wallet = {
  emptyTitle: 'Nothing in your wallet yet',
  emptyMessage: 'Your balance, refunds and stamps will show here.',
};
