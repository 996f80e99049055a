export const orders = {
empty: 'No orders yet', emptyHelp: 'Your orders will be here, ready to track or order again.',
track: 'Track order', progress: 'Order progress', line: '%{qty} × %{name}',
moreLines: { one: 'and 1 more item', other: 'and %{count} more items' },
anyMinute: 'Any minute now', eta: { pickup: 'Ready at about %{time}', delivery: 'Arrives at about %{time}' },
calledOff: { rejected: 'Sorry, we could not take this order.', cancelled: 'This order was cancelled.' },
reason: 'Reason: %{reason}', unanswered: 'The kitchen did not confirm it in time.',
cashDue: 'Pay %{amount} in cash when you collect.',
refunded: { balance: '%{amount} went back to your balance.', original: '%{amount} was refunded the way you paid.' },
giftFor: 'For %{name}',
cancel: { action: 'Cancel order', title: 'Cancel this order?', refund: 'The %{amount} you paid goes to your balance in the app at once, for a later order.', free: 'You have paid nothing, and will not be charged.', confirm: 'Yes, cancel it', keep: 'Keep order', failed: 'Your order was not cancelled' },
reorder: { action: 'Reorder', title: 'Your cart is not empty', question: 'Add this order to what is there, or replace it?', add: 'Add to cart', replace: 'Replace cart' },
rating: { action: 'Rate', title: 'How was your order?', stars: { one: '1 star', other: '%{count} stars' }, given: 'Rated %{stars} out of 5', comment: 'Comment (optional)', send: 'Send rating', thanks: 'Thank you for your rating' },
};
