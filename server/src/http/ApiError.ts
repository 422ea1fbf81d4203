import { z } from 'zod';
import { type ErrorCode, errorCodeSchema } from '../models/errorCode.js';

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_identity_token: 401,
  quota_exceeded: 402,
  insufficient_credits: 402,
  track_locked: 403,
  not_found: 404,
  email_taken: 409,
  track_not_ready: 409,
  job_conflict: 409,
  idempotency_conflict: 409,
  receipt_already_used: 409,
  file_too_large: 413,
  unsupported_file: 422,
  track_too_long: 422,
  rate_limited: 429,
  too_many_uploads: 429,
  too_many_jobs: 429,
  internal_error: 500,
  job_failed: 500,
  job_timeout: 500,
  platform_unavailable: 501,
  password_reset_unavailable: 501,
  purchases_unavailable: 501,
  rewards_unavailable: 501,
  storage_full: 507,
};

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('For developers. Clients branch on `code`.'),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
