import { expect, test } from 'vitest';
import { applePay, openRestaurant } from './testing/ordering';

test('a server that is closed during a payment answers it, and then ends', async () => {
  const shop = await openRestaurant();
  const customer = await shop.signIn();
  const { charge } = shop.ctx.processor;
  let closed;
  shop.ctx.processor.charge = async (request) => {
    closed = shop.close();
    await expect.poll(() => shop.anonymous.get('/health').catch(() => 'refused')).toBe('refused');
    return charge(request);
  };
  expect((await customer.post('/checkouts', shop.request(applePay()))).body.status).toBe('succeeded');
  await closed;
});
