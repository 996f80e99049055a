import type { SignedIn, User } from '@burger/domain';
import type { Context } from '../platform/context';
import { balanceOf } from '../wallet/service';
import { type Account, asPerson } from './service';
import { startSession } from './sessions';

export async function profileOf(ctx: Context, account: Account): Promise<User> {
  const { locale, theme, role, pushToken, createdAt } = account;
  return {
    ...asPerson(account),
    authId: account.id,
    locale,
    theme,
    role,
    pushToken,
    createdAt,
    balanceHalalas: await balanceOf(ctx, account.id),
  };
}

export async function signIn(ctx: Context, account: Account): Promise<SignedIn> {
  return { token: await startSession(ctx, account.id), user: await profileOf(ctx, account) };
}
