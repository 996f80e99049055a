import { expect, test } from 'vitest';
import { addStamp, removeStamp } from './stamps';

const card = (stamps: number, rewardsAvailable: number) => ({ stamps, rewardsAvailable });

test('the tenth stamp turns into a reward', () => {
  expect(addStamp(card(8, 0))).toEqual(card(9, 0));
  expect(addStamp(card(9, 0))).toEqual(card(0, 1));
  expect(addStamp(card(9, 1))).toEqual(card(0, 2));
});

test.each([
  [card(3, 1), card(2, 1)],
  [card(0, 1), card(9, 0)],
  [card(0, 0), card(0, 0)],
])('taking a stamp back from %j leaves %j', (before, after) => {
  expect(removeStamp(before)).toEqual(after);
});
