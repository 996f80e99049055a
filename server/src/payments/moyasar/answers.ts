import { z } from 'zod';
import type { CardToken, Charge, DeclineCode } from '../processor';

const TAKEN_STATUSES = ['paid', 'captured', 'refunded', 'voided'];

/** The reason comes only as prose. The first match wins, so the card's own faults precede 3-D Secure's. */
const DECLINES: [RegExp, DeclineCode][] = [
  [/insufficient funds/i, 'insufficient_funds'],
  [/expired card|card has expired/i, 'card_expired'],
  [/invalid card|secure code|card brand|determine card/i, 'card_unusable'],
  // Moyasar words a cancelled challenge and a wrong code alike; the last two are an abandoned one.
  [/authentication declined|AUTHENTICATION_FAILED|session has expired|time frame/i, 'challenge_cancelled'],
  [/not.enrolled|not.available|unavailable|AUTHENTICATION_ATTEMPTED/i, 'challenge_unavailable'],
  [/^3DS.*(service|server|connection|timed out|DNS)/i, 'challenge_unavailable'],
  [/3DS|3-D Secure|authentication/i, 'challenge_failed'],
];

export function declineCodeOf(message: string): DeclineCode {
  return DECLINES.find(([wording]) => wording.test(message))?.[1] ?? 'card_declined';
}

function stateOf(status: string): Charge['state'] {
  if (TAKEN_STATUSES.includes(status)) return 'paid';
  if (status === 'authorized') return 'held';
  return status === 'failed' ? 'failed' : 'pending';
}

export const paymentAnswer = z
  .object({
    id: z.string(),
    status: z.string(),
    amount: z.int(),
    currency: z.string(),
    refunded: z.int(),
    source: z.object({
      company: z.string().nullish(),
      number: z.string().nullish(),
      message: z.string().nullish(),
      transaction_url: z
        .url({ protocol: /^https?$/ })
        .nullable()
        .catch(null),
    }),
  })
  .transform(({ id, status, amount, currency, refunded, source }): Charge => {
    const state = stateOf(status);
    return {
      id,
      state,
      amount,
      currency,
      refunded: status === 'voided' ? amount : refunded,
      brand: source.company ?? null,
      lastFour: source.number?.match(/\d{4}$/)?.[0] ?? null,
      actionUrl: state === 'pending' ? source.transaction_url : null,
      declineCode: state === 'failed' ? declineCodeOf(source.message ?? '') : null,
    };
  });

export const paymentPageAnswer = z.object({
  payments: z.array(paymentAnswer),
  meta: z.object({ next_page: z.int().nullable() }),
});

export const tokenAnswer = z
  .object({
    id: z.string(),
    status: z.string(),
    brand: z.string(),
    last_four: z.string(),
    month: z.coerce.number().int(),
    year: z.coerce.number().int(),
  })
  .transform(({ id, status, brand, last_four, month, year }): CardToken => ({
    id,
    active: status === 'active',
    brand,
    lastFour: last_four,
    month,
    year: year < 100 ? 2000 + year : year,
  }));

/** Only the type is read: an error's message can quote a card token. */
export const errorAnswer = z.object({ type: z.string().regex(/^[a-z_]{1,50}$/) });

export const webhookBody = z.object({
  type: z.string(),
  secret_token: z.string().min(1),
  data: z
    .object({ id: z.string().optional(), verification_code: z.coerce.string().max(64).optional() })
    .nullish(),
});
