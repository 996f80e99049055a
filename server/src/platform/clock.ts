/** Decides every time on the server. Neither `Date.now()` nor SQL's `now()` is used beside it. */
export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

/** The clock's time, or this many milliseconds from it, as the tables hold moments. */
export const isoTime = (clock: Clock, fromNow = 0): string => new Date(+clock.now() + fromNow).toISOString();

export const isOlderThan = (clock: Clock, moment: string, age: number): boolean =>
  moment <= isoTime(clock, -age);
