import { type ErrorBody, type ErrorCode, errorMessages } from '@burger/domain';

type Details = Partial<Omit<ErrorBody['error'], 'code'>>;

const statuses: Partial<Record<ErrorCode, number>> = {
  unauthorised: 401,
  forbidden: 403,
  own_order: 403,
  not_found: 404,
  total_changed: 409,
  status_conflict: 409,
  idempotency_key_reused: 409,
  already_rated: 409,
  account_busy: 409,
  balance_remains: 409,
  request_too_large: 413,
  photo_too_large: 413,
  photo_too_heavy: 413,
  code_too_soon: 429,
  code_limit: 429,
  sign_in_locked: 429,
  too_many_declines: 429,
  too_many_cash_orders: 429,
  too_many_photos: 429,
  server_error: 500,
  code_not_sent: 503,
  processor_unavailable: 503,
};

/** A request that the rules turn down. Thrown inside a transaction, it undoes it. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    details: Details = {},
    readonly statusCode: number = statuses[code] ?? 422,
  ) {
    super(errorMessages[code]);
    this.body = { error: { code, message: this.message, ...details } };
  }
}

/** Someone else's record is as absent as one that never existed. */
export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}

export function refuseProblems(problems: NonNullable<Details['problems']>): void {
  if (problems[0]) throw new Refusal(problems[0].code, { problems });
}

/** A fault in how the server was set up: shown to the operator as it is, without a stack. */
export class SetupError extends Error {}

/** What lies behind a failed query or fetch, such as ECONNREFUSED. Unlike the cause itself, it holds no secret. */
export const causeCode = (error: unknown): string | undefined =>
  (error as { cause?: { code?: string } }).cause?.code;
