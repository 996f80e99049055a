import type { ClientEvents, ServerEvents } from '@burger/domain';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { Database } from '../database';
import { createSocketAdapter } from './socket-adapter';

/** News for everyone, which also makes each server drop what it has cached of the subject. */
const topics = ['menu:changed', 'branch:changed'] as const;
export type Topic = (typeof topics)[number];

export type SocketServer = Server<
  ClientEvents,
  ServerEvents,
  { announce: (topic: Topic) => void },
  { token: string; rooms: string[] }
>;

export const rooms = {
  staff: 'staff',
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  order: (id: string): string => `order:${id}`,
};

/** Every method takes effect after the running transaction commits, on all servers. */
export type Realtime = {
  io: SocketServer;
  emit<Event extends keyof ServerEvents>(
    to: string[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  announce(topic: Topic): void;
  /** Rises with each announcement. */
  revision(topic: Topic): number;
  /** Takes the sockets of one room out of another. */
  evict(who: string, from: string): void;
  disconnect(room: string): void;
  /** Resolves once the other servers have been told of each disconnection. For a process about to end. */
  flush(): Promise<unknown>;
};

export function createRealtime({ pool, afterCommit }: Database, log: Logger): Realtime {
  const io: SocketServer = new Server({ serveClient: false, maxHttpBufferSize: 10_000 });

  const revisions: Record<Topic, number> = { 'menu:changed': 0, 'branch:changed': 0 };
  // Each server tells its own clients, so none of them can refetch from a cache that is still stale.
  function announceHere(topic: Topic): void {
    revisions[topic] += 1;
    io.local.emit(topic);
  }
  io.on('announce', announceHere);

  /** Any news may have been missed, a sign-out too. A dropped client comes back, is checked again and refetches. */
  function catchUp(): void {
    for (const topic of topics) revisions[topic] += 1;
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  if (pool) io.adapter(createSocketAdapter(pool, log, catchUp));

  let disconnecting: Promise<unknown> = Promise.resolve();
  function disconnect(room: string): void {
    const sent = io.sockets.adapter.disconnectSockets({ rooms: new Set([room]), except: new Set() }, true);
    disconnecting = disconnecting.then(() => sent);
  }

  return {
    io,
    // To Socket.IO, no rooms means everyone.
    emit: (to, event, ...payload) =>
      afterCommit(() => to.length > 0 && io.to(to).emit(event, ...(payload as never))),
    announce: (topic) =>
      afterCommit(() => {
        announceHere(topic);
        if (pool) io.serverSideEmit('announce', topic);
      }),
    revision: (topic) => revisions[topic],
    evict: (who, from) => afterCommit(() => io.in(who).socketsLeave(from)),
    disconnect: (room) => afterCommit(() => disconnect(room)),
    flush: () => disconnecting,
  };
}
