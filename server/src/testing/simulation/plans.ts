import fc from 'fast-check';

/** `{ a: 2, b: 1 }` gives `a` twice as often as `b`. */
const weighted = (weights: Record<string, number>) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, weight]) => Array<string>(weight).fill(value)));

const paying = fc.record({
  method: weighted({ card: 5, applepay: 6, declined: 1, balance: 3, cash: 2 }),
  qty: fc.constantFrom(1, 2, 3),
  copies: fc.constantFrom(1, 1, 3),
  atBank: weighted({
    approves: 6,
    fails: 1,
    'walks away': 1,
    'approves late': 2,
    'cancels, then approves': 1,
  }),
});

const share = fc.record({
  paying,
  afterwards: weighted({ stays: 8, withdraws: 1, leaves: 1, 'is removed': 1, 'pays twice': 1 }),
});

const visit = fc.record({
  customer: fc.nat(1000),
  buys: weighted({ cart: 5, 'cart with reward': 3, topup: 2, group: 3 }),
  paying,
  shares: fc.array(share, { minLength: 2, maxLength: 3 }),
  groupEnding: weighted({ submitted: 4, cancelled: 1, expires: 1, 'submitted at the last minute': 1 }),
  ending: weighted({
    completed: 4,
    'completed, then refunded': 2,
    cancelled: 2,
    rejected: 2,
    refunded: 1,
    'refunded in the dashboard': 1,
    ignored: 1,
  }),
  refundTo: fc.constantFrom('balance', 'original'),
  faultyCall: weighted({ charge: 3, fetch: 2, refund: 1, void: 1 }),
  fault: weighted({ none: 15, timeout: 2, late: 2, error: 2, drop: 2, refuse: 1, hold: 1 }),
});

const round = fc.record({
  visits: fc.array(visit, { minLength: 16, maxLength: 16 }),
  /** The step at which the server dies, if the round gets that far. */
  crashAt: fc.nat(900),
});

/** The seed fixes what everyone sets out to do. Who gets there first is left to the machine. */
export function* planRounds(seed: number) {
  for (let batch = 0; ; batch++)
    yield* fc.sample(round, { seed: seed * 10_000 + batch, numRuns: 10, unbiased: true });
}
