import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { parsePhone } from '@burger/domain';
import { findPostgres, startPostgres } from '../../../scripts/lib/postgres.js';
import { startSandbox } from '../demo/sandbox';
import { createClient, newPhone } from './client';
import { runProgram } from './program';

/** A throw-away PostgreSQL with its default durability, which can `crash` and `start` again. */
export function startDurablePostgres() {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  return startPostgres(programs, { durable: true });
}

/** Stands in for the operator's SMS gateway, and keeps each number's last code. */
async function startGateway() {
  const codes = new Map<string, string>();
  const server = createServer(async (request, response) => {
    const { to, code } = (await json(request)) as { to: string; code: string };
    codes.set(to, code);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, codes, server };
}

async function serve(settings: Record<string, string>) {
  let program = runProgram(['serve'], settings);
  const url = await program.listening();
  return {
    url,
    pid: () => program.pid,
    output: () => program.output(),
    stop: (signal?: NodeJS.Signals) => program.stop(signal),
    /** After `stop`, comes back at the same address. */
    async start() {
      program = runProgram(['serve'], { ...settings, PORT: new URL(url).port });
      await program.listening();
    },
  };
}

/**
 * The built `burger-ordering serve` as a child process. Its card processor and code gateway run in this
 * process, so they outlive it.
 */
export async function startProductionRig(databaseUrl: string, moreSettings: Record<string, string> = {}) {
  const servers: Awaited<ReturnType<typeof serve>>[] = [];
  const gateway = await startGateway();
  const sandbox = await startSandbox({
    now: () => new Date(),
    webhookUrl: () => `${servers[0]?.url}/api/payments/webhook`,
  });
  const settings = {
    DATABASE_URL: databaseUrl,
    SIGNING_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://order.example',
    CODE_GATEWAY_URL: gateway.url,
    CODE_GATEWAY_BODY: '{"to":"{phone}","code":"{code}"}',
    // Everyone signs in from one address.
    CODE_HOURLY_CAP_PER_ADDRESS: '100000',
    CODE_DAILY_CAP: '100000',
    MOYASAR_URL: sandbox.url,
    MOYASAR_SECRET_KEY: sandbox.keys.secretKey,
    MOYASAR_PUBLISHABLE_KEY: sandbox.keys.publishableKey,
    MOYASAR_WEBHOOK_SECRET: sandbox.keys.webhookSecret,
    ...moreSettings,
  };

  /** Another server on the same database. */
  async function addServer() {
    const added = await serve(settings);
    servers.push(added);
    return added;
  }
  const server = await addServer();
  const anonymous = createClient(server.url);
  const run = (...args: string[]) => runProgram(args, settings).ended;

  /** Without a number, makes a new customer. */
  async function signIn(typed = newPhone()) {
    const phone = parsePhone(typed)!;
    await anonymous.post('/auth/code', { phone });
    const { body } = await anonymous.post('/auth/verify', { phone, code: gateway.codes.get(phone) });
    if (!body.token) throw new Error(`${phone} was not signed in: ${JSON.stringify(body)}`);
    const token: string = body.token;
    return { id: body.user.id as string, phone, token, ...createClient(server.url, token) };
  }

  async function signInStaff() {
    const phone = newPhone();
    await run('staff', 'add', phone);
    return signIn(phone);
  }

  async function close() {
    await Promise.all(servers.map(({ stop }) => stop()));
    await sandbox.close();
    gateway.server.close();
  }
  return {
    url: server.url,
    server,
    settings,
    sandbox,
    codes: gateway.codes,
    anonymous,
    addServer,
    run,
    signIn,
    signInStaff,
    close,
  };
}

export type ProductionRig = Awaited<ReturnType<typeof startProductionRig>>;
export type Person = Awaited<ReturnType<ProductionRig['signIn']>>;
