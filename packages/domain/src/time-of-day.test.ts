import { expect, test } from 'vitest';
import { parseTimeOfDay } from './typed-input';

test.each([
  ['18:00', '18:00'],
  [' ١٨:٣٠ ', '18:30'],
  ['1830', '18:30'],
  ['230', '02:30'],
  ['18.05', '18:05'],
  ['2', '02:00'],
  ['24:00', '00:00'],
  ['6:00 PM', '18:00'],
  ['٦ م', '18:00'],
  ['12 am', '00:00'],
  ['12:15 pm', '12:15'],
])('%j is the time %s', (typed, value) => expect(parseTimeOfDay(typed)).toEqual({ value }));

test.each(['', '25:00', '18:60', '18:5', '13 pm', 'noon'])('%j is no time', (typed) =>
  expect(parseTimeOfDay(typed)).toEqual({ error: 'time_invalid' }),
);
