export const notices = {
  topic: 'Order updates',
  due: { pickup: 'Your order should be ready about now.', delivery: 'Your order should arrive about now.' },
};
