import { eraseAccount, lockLiveAccount } from '../accounts/service';
import { eraseAddresses } from '../addresses/service';
import { eraseShares, isInOpenGroup } from '../groups/service';
import { eraseFavourites } from '../favourites/service';
import { eraseChat } from '../chat/service';
import { erasePhotos } from '../media/service';
import { eraseOrderDetails, hasOrdersUnderWay } from '../orders/service';
import { removeCards } from '../payments/cards';
import { hasUnfinishedRefunds } from '../payments/reports';
import { hasOpenPayments } from '../payments/service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { eraseStampCard } from '../stamps/service';
import { debit, lockBalance } from '../wallet/service';

// In the order that one turns into the next, so nothing slips between two checks.
const unfinishedBusiness = [isInOpenGroup, hasOpenPayments, hasOrdersUnderWay, hasUnfinishedRefunds];

const erasures: ((ctx: Context, userId: string) => Promise<unknown>)[] = [
  eraseOrderDetails,
  eraseAddresses,
  eraseFavourites,
  eraseStampCard,
  eraseShares,
  removeCards,
  eraseChat,
  erasePhotos,
];

/** `forfeit` is the balance that its owner agreed to give up, so a refund that arrives meanwhile is not lost unseen. */
export function deleteAccount(ctx: Context, userId: string, forfeit: number): Promise<void> {
  return ctx.transaction(async () => {
    const account = await lockLiveAccount(ctx, userId);
    // Staff are removed only from the command line.
    if (account.role === 'staff') throw new Refusal('forbidden');
    for (const isUnfinished of unfinishedBusiness)
      if (await isUnfinished(ctx, userId)) throw new Refusal('account_busy');

    const amount = await lockBalance(ctx, userId);
    if (amount > forfeit) throw new Refusal('balance_remains', { balanceHalalas: amount });
    if (amount > 0) await debit(ctx, { userId, type: 'forfeit', amount, sourceId: userId });

    for (const erase of erasures) await erase(ctx, userId);
    await eraseAccount(ctx, account);
  });
}
