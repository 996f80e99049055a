import type { ErrorBody, ErrorCode } from '@burger/domain';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'bank_unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** What the server sent beside the code, such as `problems` or `total`. */
    readonly details: Partial<ErrorBody['error']> = {},
    readonly status?: number,
  ) {
    super(details.message ?? code);
  }

  /** The server said no. After any other failure the call may or may not have taken effect. */
  get isRefusal(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}
