import { lifetimes, MINUTE } from '@burger/domain';
import { finishOrder } from './kitchen';
import { pay } from './paying';
import { ROUND_MINUTES, type World } from './world';

const LAST_MINUTE = lifetimes.group / MINUTE - ROUND_MINUTES;

async function takePart(world: World, group, host, person, { paying, afterwards }) {
  const path = `/groups/${group.id}`;
  const { participants } = (await person.post('/groups/join', { code: group.code })).body;
  const ownPlace = `${path}/participants/${participants.find(({ userId }) => userId === person.id).id}`;
  const { cart, expectedTotal } = world.shop.request(null, paying.qty);
  await person.put(`${path}/lines`, { lines: cart.lines });
  const payShare = (plan) => pay(world, person, `${path}/payments`, { expectedTotal }, plan);
  const payAtOnce = () => payShare({ method: 'applepay', copies: 1 });

  const alongside = {
    'is removed': () => host.delete(ownPlace),
    'pays twice': payAtOnce,
  }[afterwards];
  await Promise.all([payShare(paying), alongside?.()]);
  if (afterwards === 'leaves') await person.delete(ownPlace);
  if (afterwards === 'withdraws') await person.post(`${path}/withdraw`);
  return payAtOnce;
}

/** Two or three people order together. Whoever has not paid by the submit pays again. */
export async function visitAsGroup(world: World, plan) {
  const people = plan.shares.map(
    (_, place) => world.customers[(plan.customer + place) % world.customers.length],
  );
  const [host, guest] = people;
  const group = (await host.post('/groups', { fulfilment: 'pickup' })).body;
  const path = `/groups/${group.id}`;
  const payments = await Promise.all(
    people.map((person, place) => takePart(world, group, host, person, plan.shares[place])),
  );

  async function submit() {
    const withdrawal = plan.shares[1].afterwards === 'withdraws' && guest.post(`${path}/withdraw`);
    const [{ body }] = await Promise.all([
      host.post(`${path}/submit`),
      host.post(`${path}/submit`),
      withdrawal,
    ]);
    if (body.orderId) await finishOrder(world, host, body.orderId, plan);
  }
  if (plan.groupEnding === 'expires') return;
  const payUp = Promise.all(payments.map((payAgain) => payAgain()));
  if (plan.groupEnding === 'cancelled') return Promise.all([payUp, host.post(`${path}/cancel`)]);
  await payUp;
  return plan.groupEnding === 'submitted' ? submit() : world.later(LAST_MINUTE, submit);
}
