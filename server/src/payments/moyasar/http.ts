import type { ZodType } from 'zod';
import { causeCode } from '../../platform/errors';
import { errorAnswer } from './answers';
import { ProcessorUnreachable } from '../processor';

export type Answer = {
  status: number;
  ok: boolean;
  body: unknown;
  /** Set when Moyasar itself sent an error, as opposed to a proxy on the way. */
  errorType: string | null;
};

export type Send = (method: 'GET' | 'POST' | 'DELETE', path: string, body?: object) => Promise<Answer>;

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createSend(baseUrl: string, secretKey: string, timeoutMs: number): Send {
  const headers = {
    accept: 'application/json',
    authorization: `Basic ${Buffer.from(`${secretKey}:`).toString('base64')}`,
    // Moyasar's firewall turns away some libraries' default agents.
    'user-agent': 'burger-ordering/1',
  };

  return async (method, path, payload) => {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: payload ? { ...headers, 'content-type': 'application/json' } : headers,
        body: payload && JSON.stringify(payload),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = jsonOf(await response.text());
      const errorType = errorAnswer.safeParse(body).data?.type ?? null;
      return { status: response.status, ok: response.ok, body, errorType };
    } catch (error) {
      // The cause is left out, since it can hold the address and with it a card token.
      throw new ProcessorUnreachable(`Moyasar did not answer: ${causeCode(error) ?? (error as Error).name}`);
    }
  };
}

export function summaryOf({ status, errorType }: Answer): string {
  return `Moyasar answered ${status} ${errorType ?? ''}`.trim();
}

export function isMissing(answer: Answer): boolean {
  return answer.status === 404 && answer.errorType !== null;
}

/** Moyasar read the request and turned it down. */
export function isRejected(answer: Answer): boolean {
  return [400, 404, 422].includes(answer.status) && answer.errorType !== null;
}

/** The keys or the account were turned down, which says nothing about any payment. */
export function isLockedOut(answer: Answer): boolean {
  return [401, 403, 405].includes(answer.status);
}

export function read<T>(answer: Answer, schema: ZodType<T>): T {
  if (!answer.ok) throw new ProcessorUnreachable(summaryOf(answer));
  const parsed = schema.safeParse(answer.body);
  if (!parsed.success) throw new ProcessorUnreachable(`${summaryOf(answer)} with an unreadable body`);
  return parsed.data;
}
