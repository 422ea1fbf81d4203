import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'not_found',
    'rate_limited',
    'storage_full',
    'internal_error',
    'invalid_credentials',
    'email_taken',
    'invalid_identity_token',
    'platform_unavailable',
    'invalid_reset_code',
    'password_reset_unavailable',
    'unsupported_file',
    'track_too_long',
    'file_too_large',
    'too_many_uploads',
    'track_locked',
    'track_not_ready',
    'quota_exceeded',
    'insufficient_credits',
    'too_many_jobs',
    'job_conflict',
    'idempotency_conflict',
    'job_failed',
    'job_timeout',
    'invalid_receipt',
    'receipt_already_used',
    'purchases_unavailable',
    'rewards_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Returns true for the system errors of a full disk, a disk quota or a file size limit. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL'].includes(String(error.code))
  );
}
