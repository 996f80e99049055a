export const STAMPS_PER_REWARD = 10;

export type StampCount = { stamps: number; rewardsAvailable: number };

export const addStamp = ({ stamps, rewardsAvailable }: StampCount): StampCount =>
  stamps + 1 === STAMPS_PER_REWARD
    ? { stamps: 0, rewardsAvailable: rewardsAvailable + 1 }
    : { stamps: stamps + 1, rewardsAvailable };

/** A reward that is already spent cannot be taken back. */
export function removeStamp({ stamps, rewardsAvailable }: StampCount): StampCount {
  if (stamps > 0) return { stamps: stamps - 1, rewardsAvailable };
  if (rewardsAvailable > 0) return { stamps: STAMPS_PER_REWARD - 1, rewardsAvailable: rewardsAvailable - 1 };
  return { stamps, rewardsAvailable };
}
