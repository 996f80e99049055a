import { hash, timingSafeEqual } from 'node:crypto';
import { paymentAnswer, paymentPageAnswer, tokenAnswer, webhookBody } from './answers';
import { createSend, isLockedOut, isMissing, isRejected, read, summaryOf } from './http';
import {
  ProcessorLockout,
  ProcessorRefusal,
  ProcessorUnreachable,
  type CardToken,
  type Charge,
  type ChargeRequest,
  type Processor,
} from '../processor';

export const MOYASAR_URL = 'https://api.moyasar.com/v1';

export type MoyasarSettings = {
  baseUrl: string;
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  timeoutMs?: number;
};

/** Token ids come from devices, and encoding alone would let `..` name another resource. */
const TOKEN_ID = /^[\w-]{1,100}$/;

const paymentPath = (id: string): string => `/payments/${encodeURIComponent(id)}`;
const digest = (text: string): Buffer => hash('sha256', text, 'buffer');
const holdsNothing = (charge: Charge): boolean =>
  charge.state === 'failed' || charge.refunded >= charge.amount;

function paymentBody({ id, amount, description, returnUrl, source }: ChargeRequest): object {
  return {
    given_id: id,
    amount,
    currency: 'SAR',
    description,
    callback_url: returnUrl,
    source:
      source.kind === 'token'
        ? { type: 'token', token: source.token, '3ds': source.challenge }
        : { type: 'applepay', token: source.token },
  };
}

function readWebhook(body: unknown, secret: string): ReturnType<Processor['readWebhook']> {
  const event = webhookBody.safeParse(body).data;
  if (!event || !timingSafeEqual(digest(event.secret_token), digest(secret))) return null;
  if (event.type === 'webhook_verification') {
    return event.data?.verification_code ? { verificationCode: event.data.verification_code } : null;
  }
  if (!event.type.startsWith('payment_')) return { ignored: true };
  return event.data?.id ? { chargeId: event.data.id } : null;
}

export function createMoyasar(settings: MoyasarSettings): Processor {
  const baseUrl = settings.baseUrl.replace(/\/+$/, '');
  const send = createSend(baseUrl, settings.secretKey, settings.timeoutMs ?? 10_000);

  async function fetchCharge(id: string): Promise<Charge | null> {
    const answer = await send('GET', paymentPath(id));
    return isMissing(answer) ? null : read(answer, paymentAnswer);
  }

  async function charge(request: ChargeRequest): Promise<Charge> {
    const answer = await send('POST', '/payments', paymentBody(request));
    if (isLockedOut(answer)) throw new ProcessorLockout(summaryOf(answer));
    if (!isRejected(answer)) return read(answer, paymentAnswer);

    // A repeat may be rejected for its spent token rather than its id, so look whatever the reason.
    const earlier = await fetchCharge(request.id);
    if (earlier) return earlier;
    if (answer.errorType === 'used_given_id') throw new ProcessorUnreachable(summaryOf(answer));
    throw new ProcessorRefusal(summaryOf(answer));
  }

  async function act(path: string, body?: object): Promise<Charge> {
    const answer = await send('POST', path, body);
    if (isRejected(answer)) throw new ProcessorRefusal(summaryOf(answer));
    return read(answer, paymentAnswer);
  }

  const refund = (id: string, amount: number): Promise<Charge> =>
    act(`${paymentPath(id)}/refund`, { amount });

  async function refundRest(id: string): Promise<Charge> {
    const current = await fetchCharge(id);
    if (current && holdsNothing(current)) return current;
    if (current?.state !== 'paid') throw new ProcessorRefusal('Nothing was paid');
    try {
      return await refund(id, current.amount - current.refunded);
    } catch (error) {
      // A slow void or another reversal may have got there first.
      const latest = error instanceof ProcessorRefusal ? await fetchCharge(id) : null;
      if (latest && holdsNothing(latest)) return latest;
      throw error;
    }
  }

  /** A refund is safe even when the void's outcome is unknown: a payment takes one or the other, never both. */
  async function reverse(id: string): Promise<Charge> {
    try {
      return await act(`${paymentPath(id)}/void`);
    } catch (voidError) {
      // While the void may yet arrive, a refused refund is not a definite no.
      return refundRest(id).catch((error: unknown) => {
        throw error instanceof ProcessorRefusal && voidError instanceof ProcessorUnreachable
          ? voidError
          : error;
      });
    }
  }

  async function listCharges(status: string, since: Date, page = 1): Promise<Charge[]> {
    const query = new URLSearchParams({ status, 'updated[gt]': since.toISOString(), page: String(page) });
    const { payments, meta } = read(await send('GET', `/payments?${query}`), paymentPageAnswer);
    return meta.next_page ? [...payments, ...(await listCharges(status, since, page + 1))] : payments;
  }

  const listRefunded = async (since: Date): Promise<Charge[]> => [
    ...(await listCharges('refunded', since)),
    ...(await listCharges('voided', since)),
  ];

  async function fetchToken(id: string): Promise<CardToken | null> {
    if (!TOKEN_ID.test(id)) return null;
    const answer = await send('GET', `/tokens/${id}`);
    return isMissing(answer) ? null : read(answer, tokenAnswer);
  }

  async function deleteToken(id: string): Promise<void> {
    if (!TOKEN_ID.test(id)) return;
    const answer = await send('DELETE', `/tokens/${id}`);
    if (answer.ok || isMissing(answer)) return;
    throw new (isRejected(answer) ? ProcessorRefusal : ProcessorUnreachable)(summaryOf(answer));
  }

  return {
    publicConfig: { processorUrl: baseUrl, publishableKey: settings.publishableKey },
    charge,
    fetchCharge,
    refund,
    reverse,
    listRefunded,
    fetchToken,
    deleteToken,
    readWebhook: (body) => readWebhook(body, settings.webhookSecret),
  };
}
