import type { ClientEvents } from '@burger/domain';
import fc from 'fast-check';
import { io, type Socket } from 'socket.io-client';
import { junk } from './junk';
import { type Known, nearly } from './values';

const served: Record<keyof ClientEvents, true> = { 'order:join': true, 'order:leave': true };
const events = [...Object.keys(served), 'order:status', 'announce', 'error', '__proto__'];

function connect(url: string, token: unknown): Promise<Socket> {
  const socket = io(url, { auth: { token }, forceNew: true, reconnection: false, transports: ['websocket'] });
  return new Promise((resolve) => {
    for (const outcome of ['connect', 'connect_error']) socket.once(outcome, () => resolve(socket));
  });
}

/** Signs in with junk, and sends junk as each person. A socket that stops answering is an error. */
export async function sendBadEvents(
  url: string,
  tokens: string[],
  known: Known,
  sample: { seed: number; numRuns: number },
) {
  for (const token of fc.sample(junk, sample)) (await connect(url, token)).close();

  const request = nearly(fc.record({ orderId: fc.constantFrom(...known['/orders']!) }));
  const messages = fc.sample(fc.tuple(request, fc.array(junk, { maxLength: 1 })), sample);
  for (const token of tokens) {
    const socket = await connect(url, token);
    for (const [payload, more] of messages) {
      for (const event of events) socket.emit(event, payload, ...more);
      await socket.timeout(20_000).emitWithAck('order:join', payload);
    }
    socket.close();
  }
  return tokens.length * messages.length * (events.length + 1);
}
