import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  closedReason,
  formatRiyadhTime,
  fromRiyadhTime,
  isWithinHours,
  riyadhWallClock,
  shiftAt,
} from './hours';
import { HOUR } from './limits';
import { currentEta, promisedAt } from './order-status';
import { branch } from './testing/samples';

const at = (moment: string) => new Date(`${moment}+03:00`);

dayjs.extend(timezone);

/** Every hour of a month as the zone database has it, read on a host in UTC, where the plugin is right. */
function riyadhHours(month: string) {
  vi.stubEnv('TZ', 'UTC');
  const hours = Array.from({ length: 31 * 24 }, (_, hour) => {
    const instant = Date.parse(month) + hour * HOUR;
    return { instant, shown: dayjs(instant).tz('Asia/Riyadh').format('YYYY-MM-DD HH:mm') };
  });
  vi.unstubAllEnvs();
  return hours;
}
const march = riyadhHours('2027-03');

// New York changes its clocks on 14 March 2027, and London on the 28th.
describe.each([
  'UTC',
  'Asia/Riyadh',
  'America/New_York',
  'Europe/London',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
])('on a host in %s', (zone) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test.each([
    ['17:59:59', false],
    ['18:00:00', true],
    ['23:59:59', true],
    ['00:00:00', true],
    ['01:59:59', true],
    ['02:00:00', false],
  ])('at %s open is %s', (time, isOpen) => {
    expect(isWithinHours(branch, at(`2027-03-14T${time}`))).toBe(isOpen);
  });

  test.each(['02:30:00', '13:00:00'])('at %s the next opening is 18:00 that day', (time) => {
    expect(shiftAt(branch, at(`2027-03-14T${time}`)).nextOpensAt).toEqual(at('2027-03-14T18:00:00'));
  });

  test('every hour agrees with Asia/Riyadh in the zone database', () => {
    for (const { instant, shown } of march) {
      expect(riyadhWallClock(instant).format('YYYY-MM-DD HH:mm')).toBe(shown);
      expect(+fromRiyadhTime(shown.slice(0, 10), shown.slice(11))).toBe(instant);
    }
  });

  test('a shift runs past midnight, also into a new year', () => {
    const moments = ['2027-12-31T18:00:00', '2028-01-01T01:59:59', '2028-01-01T18:00:00'];
    expect(moments.map((moment) => shiftAt(branch, at(moment)).date)).toEqual([
      '2027-12-31',
      '2027-12-31',
      '2028-01-01',
    ]);
  });

  test("times are read and shown as on Riyadh's clocks", () => {
    const instant = fromRiyadhTime('2027-03-14', '02:30');
    expect(instant.toISOString()).toBe('2027-03-13T23:30:00.000Z');
    expect([formatRiyadhTime(instant, 'en'), formatRiyadhTime(instant, 'ar')]).toEqual(['2:30 AM', '2:30 ص']);
  });
});

test('other hours work: by day, and all day', () => {
  const lunch = { openTime: '11:00', closeTime: '15:00' };
  expect(isWithinHours(lunch, at('2027-03-01T14:59:59'))).toBe(true);
  expect(isWithinHours(lunch, at('2027-03-01T15:00:00'))).toBe(false);
  expect(isWithinHours({ openTime: '06:00', closeTime: '06:00' }, at('2027-03-01T05:59:59'))).toBe(true);
});

test('a pause is named only within opening hours', () => {
  const paused = { ...branch, isPaused: true };
  expect(closedReason(paused, at('2027-03-01T19:00:00'))).toBe('branch_paused');
  expect(closedReason(paused, at('2027-03-01T13:00:00'))).toBe('branch_closed');
});

test('the ETA is acceptance, preparation and travel, and never in the past', () => {
  const promised = promisedAt(at('2027-03-01T19:00:00'), 15, 10).toISOString();
  const late = at('2027-03-01T19:40:00');
  expect(currentEta(promised, 'preparing', at('2027-03-01T19:05:00'))).toBe('2027-03-01T16:25:00.000Z');
  expect(currentEta(promised, 'preparing', late)).toBe(late.toISOString());
  expect(currentEta(promised, 'completed', late)).toBeNull();
});
