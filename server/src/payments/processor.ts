import { HOUR } from '@burger/domain';

/** Until then, a call that got no answer may still take effect. */
export const NEVER_ARRIVES_AFTER = 2 * HOUR;

export type DeclineCode =
  | 'card_declined'
  | 'insufficient_funds'
  | 'card_expired'
  | 'card_unusable'
  | 'challenge_cancelled'
  | 'challenge_failed'
  | 'challenge_unavailable';

/** `challenge` asks the bank for 3-D Secure. */
export type ChargeSource =
  { kind: 'token'; token: string; challenge: boolean } | { kind: 'applepay'; token: unknown };

export type ChargeRequest = {
  /** A UUID of ours, saved before the call. It becomes the charge's id. */
  id: string;
  /** In halalas, at least 100. */
  amount: number;
  description: string;
  /** Where the bank's page sends the payer afterwards. */
  returnUrl: string;
  source: ChargeSource;
};

export type Charge = {
  id: string;
  /**
   * `paid` means that money was taken, even if it has since gone back: see `refunded`.
   * `held` means that the bank set it aside and it was not taken, which no charge of ours asks for.
   */
  state: 'pending' | 'held' | 'paid' | 'failed';
  amount: number;
  currency: string;
  /** Equals `amount` once the charge is voided. */
  refunded: number;
  brand: string | null;
  lastFour: string | null;
  /** The bank's page, while the charge waits for the payer. */
  actionUrl: string | null;
  declineCode: DeclineCode | null;
};

export type CardToken = {
  id: string;
  /** Verified by the bank, and so fit to be saved and charged again. */
  active: boolean;
  brand: string;
  lastFour: string;
  month: number;
  year: number;
};

/** A definite no: nothing was done. */
export class ProcessorRefusal extends Error {}

/** A refusal of the restaurant's keys or account, which is no fault of the card. */
export class ProcessorLockout extends ProcessorRefusal {}

/** A timeout, lost reply, 429, 5xx or unreadable answer: the outcome is unknown. */
export class ProcessorUnreachable extends Error {}

export interface Processor {
  /** What a device needs to send card details straight to the processor. */
  readonly publicConfig: { processorUrl: string; publishableKey: string };
  /** A decline is a `failed` charge, not an error. A repeated id answers with that charge. */
  charge(request: ChargeRequest): Promise<Charge>;
  /** Null only when the processor says that there is no such charge. */
  fetchCharge(id: string): Promise<Charge | null>;
  /** A charge takes one refund, of at least 100. Read `refunded` before trying again. */
  refund(id: string, amount: number): Promise<Charge>;
  /** Gives back all that is left or held, by a void or else a refund. Safe to repeat. */
  reverse(id: string): Promise<Charge>;
  /** The charges from which money has gone back since then, whoever sent it. */
  listRefunded(since: Date): Promise<Charge[]>;
  fetchToken(id: string): Promise<CardToken | null>;
  /** Safe to repeat. */
  deleteToken(id: string): Promise<void>;
  /** Null for a wrong secret or an unreadable body. It only names a charge: fetch it to learn more. */
  readWebhook(body: unknown): { chargeId: string } | { verificationCode: string } | { ignored: true } | null;
}
