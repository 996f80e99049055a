export const notices = {
  topic: 'Order updates',
  reply: 'The restaurant wrote to you',
  due: { pickup: 'Your order should be ready about now.', delivery: 'Your order should arrive about now.' },
};
