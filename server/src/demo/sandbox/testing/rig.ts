import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createMoyasar, type MoyasarSettings } from '../../../payments/moyasar';
import type { ChargeRequest, ChargeSource } from '../../../payments/processor';
import { startSandbox, type SandboxOptions } from '../index';
import { answerBank, APPROVED_CARD, RETURN_URL } from './payer';

export { answerBank, APPROVED_CARD };
export const MINUTE = 60_000;

export function applePay(result = 'approved'): ChargeSource {
  return { kind: 'applepay', token: { simulated: true, result, network: 'mada', nonce: randomUUID() } };
}

export function requestFor(source: ChargeSource, changes: Partial<ChargeRequest> = {}): ChargeRequest {
  return { id: randomUUID(), amount: 4_550, description: 'Order', returnUrl: RETURN_URL, source, ...changes };
}

/** A sandbox with a clock of its own and the real adapter pointed at it, closed when the test ends. */
export async function startRig(options: Partial<SandboxOptions> = {}) {
  let time = Date.parse('2027-03-01T12:00:00Z');
  const sandbox = await startSandbox({ now: () => new Date(time), ...options });
  onTestFinished(() => sandbox.close());

  const adapter = (changes: Partial<MoyasarSettings> = {}) =>
    createMoyasar({ baseUrl: sandbox.url, ...sandbox.keys, ...changes });
  const processor = adapter();

  async function post(path: string, body: object, key = sandbox.keys.publishableKey) {
    const response = await fetch(new URL(path, sandbox.url), {
      method: 'POST',
      headers: { authorization: `Basic ${btoa(`${key}:`)}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  }

  const card = { name: 'Sara Ali', number: APPROVED_CARD, month: '09', year: '29', cvc: '123' };
  const tokenise = (changes: object = {}, key?: string) =>
    post('/v1/tokens', { ...card, callback_url: RETURN_URL, ...changes }, key);

  async function newCard(number = APPROVED_CARD): Promise<ChargeSource> {
    const { body } = await tokenise({ number, save_only: true });
    return { kind: 'token', token: body.id, challenge: true };
  }

  async function savedCard(number = APPROVED_CARD): Promise<string> {
    const { body } = await tokenise({ number });
    await answerBank(body.verification_url);
    return body.id;
  }

  return {
    sandbox,
    processor,
    adapter,
    post,
    tokenise,
    newCard,
    savedCard,
    paid: () => processor.charge(requestFor(applePay())),
    held: () => sandbox.payments().reduce((sum, payment) => sum + payment.held, 0),
    pass: (ms: number) => void (time += ms),
  };
}
