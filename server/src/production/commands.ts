import { formatPhone, parsePhone } from '@burger/domain';
import {
  asPerson,
  ensureAccount,
  findAccountByPhone,
  listAccounts,
  lockAccount,
  setRole,
} from '../accounts/service';
import { auditMoney } from '../audit/service';
import { deliveriesOf } from '../orders/lists';
import type { Context } from '../platform/context';
import { refuseEmptyDatabase } from '../platform/database/set-up';
import { SetupError } from '../platform/errors';
import type { Environment } from '../platform/settings';
import { openProduction } from './context';
import { readProductionSettings } from './settings';

async function openExisting(env: Environment): Promise<Context> {
  const settings = readProductionSettings(env);
  await refuseEmptyDatabase(settings.DATABASE_URL);
  return openProduction(settings);
}

function readPhone(typed: string): string {
  const phone = parsePhone(typed);
  if (!phone) throw new SetupError(`"${typed}" is not a mobile number. Write it like 0551234567.`);
  return phone;
}

export async function listStaff(env: Environment): Promise<string> {
  const staff = (await listAccounts(await openExisting(env), 'staff')).map(asPerson);
  return (
    staff.map(({ phone, name }) => `${formatPhone(phone)}  ${name}`.trim()).join('\n') || 'Nobody is staff.'
  );
}

export async function addStaff(env: Environment, typed: string): Promise<string> {
  const phone = readPhone(typed);
  const ctx = await openProduction(readProductionSettings(env));
  await ctx.transaction(async () => {
    const { id } = await lockAccount(ctx, (await ensureAccount(ctx, phone)).id);
    if ((await deliveriesOf(ctx, id)).length > 0) {
      throw new SetupError('This driver has deliveries under way. Finish or reassign them first.');
    }
    await setRole(ctx, id, 'staff');
  });
  await ctx.realtime.flush();
  return `${formatPhone(phone)} is staff.`;
}

export async function removeStaff(env: Environment, typed: string): Promise<string> {
  const phone = readPhone(typed);
  const ctx = await openExisting(env);
  const account = await findAccountByPhone(ctx, phone);
  if (account?.role !== 'staff') throw new SetupError(`${formatPhone(phone)} is not staff.`);
  await setRole(ctx, account.id, 'customer');
  await ctx.realtime.flush();
  return `${formatPhone(phone)} is no longer staff.`;
}

export const audit = async (env: Environment): Promise<string[]> => auditMoney(await openExisting(env));
