import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { createContext, createServer } from '../../server';

export const CRASH = 'The server died here';

/**
 * A server that dies at a chosen step, and is replaced by a new one that shares only its database. The steps are
 * the moments before and after each commit and each call to the processor. A dead server takes no further one.
 */
export function crashingServer(base: Context) {
  let stepsLeft = Infinity;
  let restarts = 0;
  let current = start();

  async function start() {
    let isDead = false;
    function step() {
      if (!isDead && stepsLeft-- <= 0) {
        [isDead, stepsLeft, current] = [true, Infinity, start()];
        restarts += 1;
      }
      if (isDead) throw new Error(CRASH);
    }
    const thenStep = (result) => (step(), result);
    const mortal =
      (call) =>
      async (...request) => (step(), call(...request).then(thenStep));

    const processor = { ...base.processor! };
    for (const method of ['charge', 'fetchCharge', 'refund', 'reverse'])
      processor[method] = mortal(processor[method]);
    const transaction = (work) =>
      base.inTransaction() ? work() : base.transaction(() => work().then(thenStep)).then(thenStep);

    const { config, clock, log, codeSender } = base;
    // Without the pool it tells no other server of its events, and so leaves nothing to be closed.
    const ctx = createContext(
      { ...base, transaction, pool: null },
      { config, clock, log, codeSender, processor },
    );
    return { ...(await createServer(ctx)), isDead: () => isDead };
  }

  /** A request whose answer died with the server is sent again, with the same key. */
  async function send(token, method, path, payload?, key = randomUUID()) {
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': key };
    for (;;) {
      const server = await current;
      const answer = await server.app.inject({ method, url: `/api${path}`, headers, payload });
      if (!server.isDead()) return { status: answer.statusCode, body: answer.json() };
    }
  }

  return {
    as: ({ id, token }) => ({
      id,
      get: (path) => send(token, 'GET', path),
      post: (path, body?, key?) => send(token, 'POST', path, body, key),
      put: (path, body) => send(token, 'PUT', path, body),
      delete: (path) => send(token, 'DELETE', path),
    }),
    sweep: async () => (await current).sweeper.runAll(),
    crashAfter: (steps: number) => void (stepsLeft = steps),
    restarts: () => restarts,
  };
}
