import { randomUUID } from 'node:crypto';
import type { ChallengeResult, Sandbox } from '../index';

export const APPROVED_CARD = '4201320111111010';
export const RETURN_URL = 'http://127.0.0.1/return?checkout=7';

export const applePay = (result = 'approved') => ({
  method: 'applepay',
  token: { simulated: true, result, network: 'mada', nonce: randomUUID() },
});

export async function tokenise(sandbox: Sandbox, details: object) {
  const response = await fetch(`${sandbox.url}/tokens`, {
    method: 'POST',
    headers: {
      authorization: `Basic ${btoa(`${sandbox.keys.publishableKey}:`)}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({
      name: 'Sara Ali',
      month: '09',
      year: '39',
      cvc: '123',
      callback_url: RETURN_URL,
      ...details,
    }),
  });
  return response.json();
}

export const newCard = async (sandbox: Sandbox, number = APPROVED_CARD) => ({
  method: 'card',
  token: (await tokenise(sandbox, { number, save_only: true })).id,
});

/** Presses a button on the bank's page, and gives the address that the payer is sent back to. */
export async function answerBank(pageUrl: string | null, result: ChallengeResult = 'AUTHENTICATED') {
  const body = new URLSearchParams({ result });
  const response = await fetch(pageUrl!, { method: 'POST', body, redirect: 'manual' });
  return new URL(response.headers.get('location')!);
}

export async function cardToSave(sandbox: Parameters<typeof tokenise>[0], verified = true) {
  const token = await tokenise(sandbox, { number: APPROVED_CARD });
  if (verified) await answerBank(token.verification_url);
  return { method: 'card', token: token.id, saveCard: true };
}
