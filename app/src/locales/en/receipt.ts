export const receipt = {
  line: '%{count} × %{name}',
  payment: 'Payment',
  cardEnding: '%{brand} ending in %{lastFour}',
  brands: { mada: 'mada', visa: 'Visa', master: 'Mastercard' },
  nothingToPay: 'There was nothing to pay.',
  status: {
    pending: 'Due at pickup',
    authorised: 'Authorised',
    captured: 'Paid',
    failed: 'Not charged',
    refunded: 'Refunded',
  },
  refunds: 'Refunds',
  refundTo: { balance: 'To the balance', original: 'To the original method' },
  refundStatus: { pending: 'On its way', succeeded: 'Refunded', failed: 'Did not go through' },
};
