import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@burger/domain';
import { answerBank, applePay, MINUTE, requestFor, startRig } from '../../demo/sandbox/testing/rig';
import { ProcessorRefusal } from '../processor';

describe('charging', () => {
  const declineCodes = {
    approved: null,
    insufficient_funds: 'insufficient_funds',
    declined: 'card_declined',
    expired: 'card_expired',
    not_enrolled: 'challenge_unavailable',
  };

  test.each(TEST_CARDS)('$brand $result', async ({ number, brand, result }) => {
    const { processor, newCard, held } = await startRig();
    const started = await processor.charge(requestFor(await newCard(number)));
    expect(started.state).toBe(result === 'not_enrolled' ? 'failed' : 'pending');
    if (started.actionUrl) await answerBank(started.actionUrl);

    expect(await processor.fetchCharge(started.id)).toEqual({
      id: started.id,
      state: result === 'approved' ? 'paid' : 'failed',
      amount: 4_550,
      currency: 'SAR',
      refunded: 0,
      brand,
      lastFour: number.slice(-4),
      actionUrl: null,
      declineCode: declineCodes[result],
    });
    expect(held()).toBe(result === 'approved' ? 4_550 : 0);
  });

  test('any other card is declined', async () => {
    const { processor, newCard } = await startRig();
    const { id, actionUrl } = await processor.charge(requestFor(await newCard('4242424242424242')));
    await answerBank(actionUrl);
    expect(await processor.fetchCharge(id)).toMatchObject({ declineCode: 'card_declined' });
  });

  test.each([
    ['UNAUTHENTICATED', 'challenge_cancelled'],
    ['CANCELLED_AUTHENTICATION', 'challenge_cancelled'],
    ['AUTHENTICATION_REJECTED', 'challenge_failed'],
    ['AUTHENTICATION_NOT_AVAILABLE', 'challenge_unavailable'],
    ['AUTHENTICATION_SERVER_ERROR', 'challenge_unavailable'],
  ] as const)('%s is final and reads as %s', async (result, declineCode) => {
    const { processor, newCard } = await startRig();
    const { id, actionUrl } = await processor.charge(requestFor(await newCard()));
    const back = await answerBank(actionUrl, result);
    await answerBank(actionUrl, 'AUTHENTICATED');

    expect(Object.fromEntries(back.searchParams)).toMatchObject({ checkout: '7', id, status: 'failed' });
    expect(await processor.fetchCharge(id)).toMatchObject({ state: 'failed', declineCode });
  });

  test('an abandoned challenge fails after 15 minutes', async () => {
    const { processor, newCard, pass } = await startRig();
    const { id, actionUrl } = await processor.charge(requestFor(await newCard()));
    pass(15 * MINUTE - 1);
    expect(await processor.fetchCharge(id)).toMatchObject({ state: 'pending' });
    pass(1);
    await answerBank(actionUrl);
    expect(await processor.fetchCharge(id)).toMatchObject({ declineCode: 'challenge_cancelled' });
  });

  test('one id is one charge, whatever is sent with it', async () => {
    const { processor, sandbox } = await startRig();
    const request = requestFor(applePay());
    const copies = await Promise.all(Array.from({ length: 20 }, () => processor.charge(request)));
    const other = await processor.charge({ ...request, amount: 900, source: applePay() });

    for (const charge of [...copies, other]) expect(charge).toMatchObject({ state: 'paid', amount: 4_550 });
    expect(sandbox.payments()).toHaveLength(1);
  });

  test('single-use tokens are refused the second time', async () => {
    const { processor, newCard } = await startRig();
    for (const source of [await newCard(), applePay()]) {
      await processor.charge(requestFor(source));
      await expect(processor.charge(requestFor(source))).rejects.toThrow(ProcessorRefusal);
    }
  });

  test('a refused charge leaves no payment', async () => {
    const { processor } = await startRig();
    const request = requestFor(applePay(), { amount: 99 });
    await expect(processor.charge(request)).rejects.toThrow(ProcessorRefusal);
    expect(await processor.fetchCharge(request.id)).toBeNull();
  });

  test('Apple Pay takes an object or its JSON, and can be declined', async () => {
    const { processor } = await startRig();
    const charge = (token: unknown) => processor.charge(requestFor({ kind: 'applepay', token }));
    expect(await charge(JSON.stringify(applePay().token))).toMatchObject({ state: 'paid', brand: 'mada' });
    expect(await charge(applePay('declined').token)).toMatchObject({ declineCode: 'card_declined' });
    const paymentData = () => ({ version: 'EC_v1', data: 'sealed', header: { transactionId: randomUUID() } });
    for (const apples of [paymentData(), JSON.stringify({ paymentData: paymentData() })])
      expect(await charge(apples)).toMatchObject({ state: 'paid' });
    await expect(charge('not a token')).rejects.toThrow(ProcessorRefusal);
  });
});

describe('saved cards', () => {
  const charging = (token: string, challenge = false) => requestFor({ kind: 'token', token, challenge });

  test('are charged once verified, with a challenge only on request', async () => {
    const { processor, tokenise } = await startRig();
    const { id, verification_url } = (await tokenise()).body;
    await expect(processor.charge(charging(id))).rejects.toThrow(ProcessorRefusal);
    await answerBank(verification_url);

    const token = { id, active: true, brand: 'mada', lastFour: '1010', month: 9, year: 2029 };
    expect(await processor.fetchToken(id)).toEqual(token);
    expect(await processor.charge(charging(id))).toMatchObject({ state: 'paid' });
    expect(await processor.charge(charging(id, true))).toMatchObject({ state: 'pending' });
  });

  test('are not active when single-use, short of the 1 SAR, or past their date', async () => {
    const { processor, newCard, savedCard, pass } = await startRig();
    const ids = [String((await newCard()).token), await savedCard('4201320000311101')];
    for (const id of ids) expect(await processor.fetchToken(id)).toMatchObject({ active: false });
    const lapsing = await savedCard();
    pass(3 * 365 * 24 * 60 * MINUTE);
    expect(await processor.fetchToken(lapsing)).toMatchObject({ active: false });
  });

  test('can be deleted twice, and are then gone', async () => {
    const { processor, savedCard } = await startRig();
    const id = await savedCard();
    await processor.deleteToken(id);
    await processor.deleteToken(id);
    expect(await processor.fetchToken(id)).toBeNull();
    await expect(processor.charge(charging(id))).rejects.toThrow(ProcessorRefusal);
  });

  test.each(['', '..', 'a/b', '\ud800', 'x'.repeat(500)])('malformed id %# names no card', async (id) => {
    const { processor } = await startRig();
    expect(await processor.fetchToken(id)).toBeNull();
  });
});

describe('giving money back', () => {
  test('a payment takes one refund, from 100 up to its amount', async () => {
    const { processor, paid, held } = await startRig();
    const { id } = await paid();
    await expect(processor.refund(id, 99)).rejects.toThrow(ProcessorRefusal);
    await expect(processor.refund(id, 4_551)).rejects.toThrow(ProcessorRefusal);
    expect(await processor.refund(id, 1_000)).toMatchObject({ state: 'paid', refunded: 1_000 });
    await expect(processor.refund(id, 1_000)).rejects.toThrow(ProcessorRefusal);
    await expect(processor.reverse(id)).rejects.toThrow(ProcessorRefusal);
    expect(held()).toBe(3_550);
  });

  test.each([
    [119, 'voided'],
    [121, 'refunded'],
  ])('reversals after %i minutes leave it %s, however many', async (minutes, status) => {
    const { processor, sandbox, paid, pass } = await startRig();
    const { id } = await paid();
    pass(minutes * MINUTE);
    const answers = await Promise.all([1, 2, 3].map(() => processor.reverse(id)));

    for (const answer of answers) expect(answer).toMatchObject({ state: 'paid', refunded: 4_550 });
    expect(sandbox.payments()).toMatchObject([{ status, held: 0 }]);
  });

  test('a pending or unknown charge is not reported as reversed', async () => {
    const { processor, newCard } = await startRig();
    const { id } = await processor.charge(requestFor(await newCard()));
    await expect(processor.reverse(id)).rejects.toThrow(ProcessorRefusal);
    await expect(processor.reverse(randomUUID())).rejects.toThrow(ProcessorRefusal);
  });
});
