export const wallet = {
  balance: 'Your balance',
  topUp: 'Top up',
  presets: 'Usual amounts',
  amount: 'Amount',
  history: 'History',
  noHistory: 'Top-ups, refunds and orders paid from your balance will show here.',
  entries: {
    topup: 'Top-up',
    spend: 'Order',
    refund: 'Refund',
    returned: 'Returned to your card',
    forfeit: 'Balance given up',
  },
  cards: {
    expires: 'Expires %{date}',
    removeTitle: 'Remove this card?',
    none: 'No saved cards',
    noneHelp: 'Tick “Save this card” when you pay, and it will be here next time.',
  },
};
