import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Query errors carry their parameters and rows, which hold phone numbers and card tokens. */
function describeError(error: Error & { code?: string }): object {
  const { name, message, code, stack }: typeof error =
    error instanceof DrizzleQueryError && error.cause instanceof Error ? error.cause : error;
  return { name, message, code, stack };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
