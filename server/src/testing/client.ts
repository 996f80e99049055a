import { randomUUID } from 'node:crypto';

type Headers = Record<string, string>;

export const withKey = (key: string = randomUUID()) => ({ 'idempotency-key': key });

/** Calls the API over HTTP. Paths leave out /api, and a FormData body is sent as multipart. */
export function createClient(url: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Headers = {}) => {
      const isForm = body instanceof FormData;
      const sent = new globalThis.Headers({
        ...(token && { authorization: `Bearer ${token}` }),
        ...(method === 'POST' && withKey()),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      });
      for (const [name, value] of Object.entries(headers)) sent.set(name, value);

      const response = await fetch(`${url}/api${path}`, {
        method,
        headers: sent,
        body: isForm ? body : JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: isJson ? JSON.parse(text) : text };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type Client = ReturnType<typeof createClient>;
export type Answer = Awaited<ReturnType<Client['get']>>;

let numbersGiven = 0;

export const newPhone = () => `+96655${String(++numbersGiven).padStart(7, '0')}`;
