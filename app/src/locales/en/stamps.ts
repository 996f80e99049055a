export const stamps = {
  title: 'Stamp card',
  addToWallet: 'Add to Apple Wallet',
  demoPass: 'The demo signs the pass with a self-made certificate, which an iPhone will not accept.',
  progress: '%{stamps} of %{total} stamps',
  toGo: {
    one: 'One more order with a meal earns a free one.',
    other: '%{count} more orders with a meal earn a free one.',
  },
  rewards: {
    one: 'You have 1 free meal. Use it at checkout.',
    other: 'You have %{count} free meals. Use one at checkout.',
  },
};
