import { parseAmount, parseTimeOfDay, parseWholeNumber, type Parsed } from '@burger/domain';
import { z } from 'zod';

/** The parsed value, or an issue whose message is the parser's error code. */
export function accept<Value>(parsed: Parsed<Value>, context: z.RefinementCtx, path: string[] = []): Value {
  if (parsed.error === undefined) return parsed.value;
  context.addIssue({ code: 'custom', message: parsed.error, path });
  return z.NEVER;
}

export const typedAmount = z.string().transform((typed, context) => accept(parseAmount(typed), context));

export const typedWholeNumber = z
  .string()
  .transform((typed, context) => accept(parseWholeNumber(typed), context));

export const typedTime = z.string().transform((typed, context) => accept(parseTimeOfDay(typed), context));

export const typedAmountOrZero = z
  .string()
  .transform((typed, context) => (typed.trim() ? accept(parseAmount(typed), context) : 0));

export const typedWholeNumberOrNull = z
  .string()
  .transform((typed, context) => (typed.trim() ? accept(parseWholeNumber(typed), context) : null));
