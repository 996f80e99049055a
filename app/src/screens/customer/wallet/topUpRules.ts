import { limits, type ErrorCode } from '@burger/domain';

export const topUpPresets = [5000, 10_000, 20_000] as const;

export const topUpProblem = (halalas: number): ErrorCode | null =>
  Number.isInteger(halalas) && halalas >= limits.smallestTopUp && halalas <= limits.largestTopUp
    ? null
    : 'topup_out_of_range';
