import type { ErrorCode } from './generated/types.gen';

/** `server_unreachable` means that no answer arrived, so the request may or may not have taken effect. */
export type ApiErrorCode = ErrorCode | 'server_unreachable';

/** A failed request. It holds no request data, so it is safe to send in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly statusCode: number | null = null,
  ) {
    super(`Request failed with code ${code} and status ${statusCode}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
