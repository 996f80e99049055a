import {
  isCardMethod,
  methodProblem,
  type Bill,
  type ErrorCode,
  type PaymentMethod,
  type SavedCard,
} from '@burger/domain';

/** One row of the checkout's list. The method 'card' without a saved card is a new one. */
export type Way = { id: string; method: PaymentMethod; card?: SavedCard; problem: ErrorCode | null };

type Facts = {
  methods: readonly PaymentMethod[];
  cards: readonly SavedCard[];
  balance: number;
  hasApplePay: boolean;
};

export const methodOfBrand = (brand: string | undefined): PaymentMethod =>
  brand === 'mada' ? 'mada' : 'card';

export const isNewCard = (way: Way | undefined): boolean => way?.id === 'card';

/** A way that can never pay this kind of bill is left out; one that only cannot today says why. */
export function waysToPay(bill: Bill, { methods, cards, balance, hasApplePay }: Facts): Way[] {
  const plain = (method: PaymentMethod): Omit<Way, 'problem'> => ({ id: method, method });
  const problemOf = (method: PaymentMethod): ErrorCode | null =>
    methodProblem(method, bill) ?? (method === 'balance' && balance < bill.amount ? 'balance_too_low' : null);
  return [
    ...cards.map((card) => ({ id: card.id, method: methodOfBrand(card.brand), card })),
    ...(hasApplePay ? [plain('applepay')] : []),
    plain('card'),
    plain('balance'),
    plain('cash'),
  ]
    .filter(({ method }) => methods.includes(method))
    .map((way) => ({ ...way, problem: problemOf(way.method) }))
    .filter(({ problem }) => problem !== 'method_not_allowed' && problem !== 'cash_pickup_only');
}

const kindOf = (method: PaymentMethod): PaymentMethod =>
  isCardMethod(method) && method !== 'applepay' ? 'card' : method;

/** The way that was used last, if it can pay, or else the first that can. */
export function usualWay(
  ways: readonly Way[],
  lastMethod: PaymentMethod | null,
  lastCardId: string | null,
): Way | undefined {
  const usable = ways.filter(({ problem }) => !problem);
  return (
    usable.find(({ id }) => id === lastCardId) ??
    usable.find(({ method }) => lastMethod && kindOf(method) === kindOf(lastMethod)) ??
    usable[0]
  );
}
