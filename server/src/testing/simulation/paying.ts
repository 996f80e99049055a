import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { answerBank, applePay } from '../ordering';
import type { World } from './world';

/** Sends copies of one request with one key, and gives the one record that they name. */
export async function sendCopies(person, path: string, body: object, copies: number) {
  const key = randomUUID();
  const answers = await Promise.all(Array.from({ length: copies }, () => person.post(path, body, key)));
  const accepted = answers.filter(({ status }) => status === 200).map((answer) => answer.body);
  expect(new Set(accepted.map(({ id }) => id)).size, 'records made by one key').toBeLessThanOrEqual(1);
  return accepted[0];
}

function paymentBy({ shop }: World, method: string) {
  if (method === 'card') return shop.newCard();
  if (method === 'balance' || method === 'cash') return { method };
  return applePay(method === 'declined' ? 'declined' : 'approved');
}

/** Keeps each final answer, which must never change. */
function note({ told }: World, checkout) {
  if (checkout.status === 'pending') return checkout;
  expect(checkout, 'a final answer').toEqual(told.get(checkout.id) ?? checkout);
  told.set(checkout.id, checkout);
  return checkout;
}

/** Pays as planned. `follow` gets the checkout if the payer sees it succeed, now or some rounds later. */
export async function pay(
  world: World,
  payer,
  path: string,
  body: object,
  plan,
  follow = async (_checkout) => {},
) {
  const started = await sendCopies(
    payer,
    path,
    { ...body, payment: await paymentBy(world, plan.method) },
    plan.copies,
  );
  if (!started) return;
  const { id, actionUrl, status } = note(world, started);
  if (status === 'succeeded') return follow(started);
  if (!actionUrl || plan.atBank === 'walks away') return;

  async function finishAtBank() {
    await answerBank(actionUrl, plan.atBank === 'fails' ? 'AUTHENTICATION_REJECTED' : 'AUTHENTICATED');
    const [returned] = await Promise.all(
      [1, 2].map(async () => note(world, (await payer.get(`/checkouts/${id}`)).body)),
    );
    if (returned.status === 'succeeded') await follow(returned);
  }
  if (plan.atBank === 'approves late') return world.later(8, finishAtBank);
  if (plan.atBank === 'cancels, then approves')
    note(world, (await payer.post(`/checkouts/${id}/cancel`)).body);
  await finishAtBank();
}
