import { HOUR, MINUTE, STAMPS_PER_REWARD } from '@burger/domain';
import { stampCards } from '../../stamps/tables';
import { crashingServer } from './crashing-server';
import { faultyProcessor } from './faulty-processor';

export const ROUND_MINUTES = 4;

/** Some customers are a stamp from their first reward, some have one, and some never run out. */
export const ENDLESS_STAMPS = 1_000_000;
const STARTING_STAMPS = [9, 10, ENDLESS_STAMPS, ENDLESS_STAMPS].flatMap((stamps) => Array(4).fill(stamps));

/**
 * Customers and staff use a server that keeps dying. Webhooks go to a second one on the same database,
 * and both reach the processor through its faults.
 */
export async function createWorld(shop) {
  await shop.staff.patch('/staff/branch', { openTime: '18:00', closeTime: '18:00' });
  const dashboard = shop.ctx.processor;
  const faults = faultyProcessor(dashboard, shop.sandbox);
  shop.ctx.processor = faults.processor;
  shop.sandbox.holdWebhooks(true);
  const server = crashingServer(shop.ctx);

  async function newCustomer(startingStamps: number) {
    const customer = await shop.signIn();
    const stamps = startingStamps % STAMPS_PER_REWARD;
    const rewardsAvailable = (startingStamps - stamps) / STAMPS_PER_REWARD;
    await shop.ctx.db.insert(stampCards).values({ userId: customer.id, stamps, rewardsAvailable });
    return { ...server.as(customer), startingStamps };
  }

  let minute = 0;
  let postponed: { minute: number; step(): Promise<unknown> }[] = [];
  const skip = (ms: number) => shop.clock.skipTo(new Date(+shop.clock.now() + ms));

  /** The clock jumps while people are in the middle of things, so expiries race with them. */
  async function passTime() {
    await Promise.all([shop.sandbox.deliverWebhooks({ repeat: 2 }), faults.deliverLateCalls()]);
    await skip(ROUND_MINUTES * MINUTE);
    await server.sweep();
  }

  async function playRound(steps: (() => Promise<unknown>)[]) {
    const due = postponed.filter((waiting) => waiting.minute <= minute).map(({ step }) => step);
    postponed = postponed.filter((waiting) => waiting.minute > minute);
    await Promise.all([...due, ...steps, passTime].map((step) => step()));
    minute += ROUND_MINUTES;
  }

  /** The faults end, everyone finishes, and staff deal with the card refunds that failed. */
  async function comeToRest() {
    server.crashAfter(Infinity);
    faults.recover();
    while (postponed.length > 0) await playRound([]);
    await playRound([]);
    await skip(3 * HOUR);
    await playRound([]);
    const { refunds } = (await world.staff.get('/staff/takings')).body;
    for (const { id, status } of refunds)
      if (status === 'failed') await world.staff.post(`/staff/refunds/${id}/to-balance`);
  }

  const world = {
    shop,
    server,
    faults,
    dashboard,
    staff: server.as(shop.staff),
    customers: await Promise.all(STARTING_STAMPS.map(newCustomer)),
    /** The final answer that a customer had for each checkout. */
    told: new Map<string, { status: string; orderId?: string }>(),
    later: (minutes: number, step) => void postponed.push({ minute: minute + minutes, step }),
    playRound,
    comeToRest,
  };
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
