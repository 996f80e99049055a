import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { SandboxCall, SandboxFault } from '../../server/src/demo/sandbox';
import type { Account, Payment } from '../../server/src/demo/sandbox/store';
import type { Demo } from './demo';

/** The demo's sandbox processor, as its operator sees it. */
export async function openProcessor(demo: Demo) {
  async function rowsOf<Row>(table: string): Promise<Row[]> {
    const journal = await readFile(path.join(demo.folder, 'sandbox.jsonl'), 'utf8');
    const changes = journal
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
    return [...new Map(changes.filter(([name]) => name === table).map(([, id, row]) => [id, row])).values()];
  }
  const [{ keys, port }] = await rowsOf<Account>('accounts');

  const origin = `http://127.0.0.1:${port}`;
  const post = (address: string, body: object) =>
    fetch(origin + address, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Basic ${btoa(`${keys.secretKey}:`)}` },
      body: JSON.stringify(body),
    });

  async function failNext(call: SandboxCall, fault: SandboxFault) {
    expect((await post('/sandbox/faults', { call, fault })).ok).toBe(true);
  }

  const earlier = new Set((await rowsOf<Payment>('payments')).map(({ id }) => id));
  return {
    keys,
    url: `${origin}/v1`,
    failNext,
    /** The amounts charged since this was opened. */
    charges: async () =>
      (await rowsOf<Payment>('payments'))
        .filter(({ id, status }) => status === 'paid' && !earlier.has(id))
        .map(({ amount }) => amount),
  };
}
