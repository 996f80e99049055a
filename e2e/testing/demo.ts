import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR, type Role, shiftAt } from '@burger/domain';
import { createClient, newPhone } from '../../server/src/testing/client';
import { runProgram } from '../../server/src/testing/program';

async function bodyOf(call: Promise<{ status: number; body: ReturnType<typeof JSON.parse> }>) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** What `npm start` runs, on a free port and with a data folder of its own. */
export async function startDemo(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'burger-demo-'));
  const program = runProgram(['demo'], { DATA_DIR: folder, LOG_LEVEL: 'debug', ...settings });
  const url = await program.listening();
  const anonymous = createClient(url);

  async function newCustomer(name: string) {
    const phone = newPhone();
    const { demoCode: code } = await bodyOf(anonymous.post('/auth/code', { phone }));
    const { token } = await bodyOf(anonymous.post('/auth/verify', { phone, code }));
    return { token, user: await bodyOf(createClient(url, token).patch('/me', { name })) };
  }

  /** A customer is a new account each time. Staff and the driver are the demo's own. */
  async function signIn(role: Role = 'customer', name = 'Sara') {
    const { token, user } = await (role === 'customer'
      ? newCustomer(name)
      : bodyOf(anonymous.post('/demo/sign-in', { role })));
    return {
      id: user.id as string,
      phone: user.phone as string,
      token: token as string,
      user,
      ...createClient(url, token),
    };
  }

  const branch = () => bodyOf(anonymous.get('/branch'));
  const now = async () => new Date((await branch()).now);
  const skipTo = (moment: Date | number) =>
    bodyOf(anonymous.post('/demo/clock', { now: new Date(moment).toISOString() }));
  const clock = {
    now,
    skipTo,
    advance: async (ms: number) => skipTo(+(await now()) + ms),
    /** Goes to the next moment at which Riyadh's clocks show this HH:mm. */
    skipToTime: async (time: string) =>
      skipTo(shiftAt({ openTime: time, closeTime: time }, await now()).nextOpensAt),
  };

  /** Leaves the branch taking orders, with at least three hours of its shift to go. */
  async function reopen() {
    const state = await branch();
    if (state.isPaused) await bodyOf((await signIn('staff')).patch('/staff/branch', { isPaused: false }));
    const { closesAt, nextOpensAt } = shiftAt(state, state.now);
    if (+closesAt - Date.parse(state.now) < 3 * HOUR) await skipTo(nextOpensAt);
  }

  async function close() {
    await program.stop();
    await rm(folder, { recursive: true, force: true });
  }

  return { url, folder, anonymous, signIn, clock, reopen, log: program.output, close };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;
export type Account = Awaited<ReturnType<Demo['signIn']>>;
