import { visitAsGroup } from './group-visit';
import { finishOrder } from './kitchen';
import { pay } from './paying';
import type { World } from './world';

export function visit(world: World, plan) {
  const { buys, paying, fault, faultyCall } = plan;
  if (fault !== 'none') world.faults.failNext(faultyCall, fault);
  if (buys === 'group') return visitAsGroup(world, plan);

  const customer = world.customers[plan.customer % world.customers.length];
  if (buys === 'topup') return pay(world, customer, '/topups', { amount: 3000 * paying.qty }, paying);

  const useStampReward = buys === 'cart with reward';
  const total = world.shop.burger.priceHalalas * (paying.qty - Number(useStampReward));
  const request = world.shop.request(null, paying.qty, { useStampReward }, total);
  return pay(world, customer, '/checkouts', request, paying, ({ orderId }) =>
    finishOrder(world, customer, orderId, plan),
  );
}
