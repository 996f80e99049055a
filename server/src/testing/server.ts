import { fromRiyadhTime, type Role } from '@burger/domain';
import { ensureAccount, setRole } from '../accounts/service';
import { startSession } from '../accounts/sessions';
import { assembleDemo } from '../demo/assemble';
import { seedDemo } from '../demo/seed';
import { createLog } from '../platform/log';
import { createClient, newPhone } from './client';
import { openTestDatabase } from './database';

const EVENING = fromRiyadhTime('2027-03-01', '19:00');

/** The demo's server on loopback, with a database of its own and a clock that stands still at 19:00 in Riyadh. */
export async function startTestServer({
  photos = false,
  log = createLog(process.env.LOG_LEVEL ?? 'silent'),
} = {}) {
  const database = await openTestDatabase(log);
  const demo = await assembleDemo({ database, log, baseClock: { now: () => EVENING } });
  const { ctx, clock, sandbox, sweeper, close } = demo;
  await seedDemo(ctx, { photos });
  await demo.listen('127.0.0.1', 0);
  const url = demo.url();

  /** Makes a new account each time. */
  async function signIn(role: Role = 'customer') {
    const phone = newPhone();
    const { id } = await ensureAccount(ctx, phone, { name: `Test ${role}`, locale: 'en' });
    if (role !== 'customer') await setRole(ctx, id, role);
    const token = await startSession(ctx, id);
    return { id, token, phone, ...createClient(url, token) };
  }

  /** Moves the clock and runs every sweep. `clock.skipTo` moves it alone. */
  async function advance(ms: number) {
    await clock.skipTo(new Date(+clock.now() + ms));
    await sweeper.runAll();
  }

  return {
    ctx,
    url,
    clock,
    sandbox,
    sweep: sweeper.runAll,
    advance,
    close,
    anonymous: createClient(url),
    signIn,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
