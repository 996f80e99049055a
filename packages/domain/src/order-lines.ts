import type { OrderLine } from './schemas';

/** In a group's order each line has a participant, and a person too until that account is deleted. */
type Owned = Pick<OrderLine, 'participantId' | 'person'>;

/** Every line of one's own order, and only one's own lines of a group's. */
export const linesOf = <Line extends Owned>({ lines }: { lines: Line[] }, userId: string): Line[] =>
  lines.filter(({ participantId, person }) => !participantId || person?.id === userId);

/** One part for each person in a group's order. Any other order is a single part. */
export function linesByPerson<Line extends Owned>(
  lines: Line[],
): { participantId: string | null; name?: string; lines: Line[] }[] {
  return [...new Set(lines.map(({ participantId }) => participantId))].map((participantId) => {
    const own = lines.filter((line) => line.participantId === participantId);
    return { participantId, name: own[0]?.person?.name, lines: own };
  });
}
