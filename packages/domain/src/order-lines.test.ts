import { expect, test } from 'vitest';
import { linesByPerson, linesOf } from './order-lines';

const line = (participantId: string | null, userId?: string) => ({
  participantId,
  person: userId ? { id: userId, name: 'Sara' } : null,
});
const [first, namesake, second, deleted] = [line('a', 'u1'), line('b', 'u2'), line('a', 'u1'), line('c')];
const lines = [first, namesake, second, deleted];

test('people with one name stay apart, and a deleted account keeps a part of its own', () => {
  expect(linesByPerson(lines)).toEqual([
    { participantId: 'a', name: 'Sara', lines: [first, second] },
    { participantId: 'b', name: 'Sara', lines: [namesake] },
    { participantId: 'c', name: undefined, lines: [deleted] },
  ]);
});

test("reordering takes all of one's own order, and nobody else's lines from a group's", () => {
  expect(linesOf({ lines: [line(null), line(null)] }, 'u1')).toHaveLength(2);
  expect(linesOf({ lines }, 'u1')).toEqual([first, second]);
});
