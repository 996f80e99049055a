import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY, HOUR, MINUTE } from './limits';
import type { BranchSettings } from './schemas';
import type { Locale } from './vocabulary';

dayjs.extend(utc);

export type Hours = Pick<BranchSettings, 'openTime' | 'closeTime'>;
type Instant = Date | string | number;

// Riyadh never changes its clocks. Fixed arithmetic is right in every host zone, which dayjs's timezone plugin is not.
const RIYADH_OFFSET = 3 * HOUR;

/** For reading and formatting only: its fields are what a wall clock in Riyadh shows. */
export const riyadhWallClock = (instant: Instant): Dayjs => dayjs.utc(+new Date(instant) + RIYADH_OFFSET);

/** The instant at which Riyadh's clocks show this date (YYYY-MM-DD) and time (HH:mm). */
export const fromRiyadhTime = (date: string, time: string): Date => new Date(`${date}T${time}:00+03:00`);

export function formatRiyadhTime(instant: Instant, locale: Locale): string {
  const clock = riyadhWallClock(instant);
  const [morning, evening] = locale === 'ar' ? ['ص', 'م'] : ['AM', 'PM'];
  return `${clock.format('h:mm')} ${clock.hour() < 12 ? morning : evening}`;
}

const sinceMidnight = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

export type Shift = { date: string; opensAt: Date; closesAt: Date; nextOpensAt: Date };

/** The shift that opened most recently. Equal opening and closing times mean open all day. */
export function shiftAt({ openTime, closeTime }: Hours, instant: Instant): Shift {
  const firstOpening = sinceMidnight(openTime) - RIYADH_OFFSET;
  const opensAt = firstOpening + Math.floor((+new Date(instant) - firstOpening) / DAY) * DAY;
  const length = (sinceMidnight(closeTime) - sinceMidnight(openTime) + DAY) % DAY || DAY;
  return {
    date: new Date(opensAt + RIYADH_OFFSET).toISOString().slice(0, 10),
    opensAt: new Date(opensAt),
    closesAt: new Date(opensAt + length),
    nextOpensAt: new Date(opensAt + DAY),
  };
}

export const isWithinHours = (hours: Hours, instant: Instant): boolean =>
  new Date(instant) < shiftAt(hours, instant).closesAt;

/** Why the branch takes no new order now, if it doesn't. */
export function closedReason(
  branch: Hours & { isPaused: boolean },
  now: Instant,
): 'branch_closed' | 'branch_paused' | null {
  if (!isWithinHours(branch, now)) return 'branch_closed';
  return branch.isPaused ? 'branch_paused' : null;
}
