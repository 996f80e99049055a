import { idSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { rooms } from '../platform/realtime';
import { reachOrder } from './records';

const roomRequest = z.object({ orderId: idSchema });

export function serveOrderRooms(ctx: Context): void {
  ctx.realtime.io.on('connection', (socket) => {
    async function join(request: unknown): Promise<void> {
      const caller = found(await authenticate(ctx, socket.data.token));
      const { order } = await reachOrder(ctx, caller, roomRequest.parse(request).orderId);
      await socket.join(rooms.order(order.id));
    }

    socket.on('order:join', async (request, acknowledge) => {
      const ok = await join(request).then(
        () => true,
        () => false,
      );
      if (typeof acknowledge === 'function') acknowledge({ ok });
    });

    socket.on('order:leave', (request) => {
      const { data } = roomRequest.safeParse(request);
      if (data) void socket.leave(rooms.order(data.orderId));
    });
  });
}
