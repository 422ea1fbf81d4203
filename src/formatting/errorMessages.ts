import { ApiError, type ApiErrorCode } from '../api/ApiError';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** For a failed write to the phone's storage. */
export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Free some space and try again.';

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  server_unreachable: 'Needs connection',
  invalid_request: GENERIC_MESSAGE,
  internal_error: GENERIC_MESSAGE,
  idempotency_conflict: GENERIC_MESSAGE,
  unauthorized: 'You were signed out. Sign in again to continue.',
  not_found: 'This track is no longer available.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  storage_full: 'Splitwax is out of space right now. Try again later.',
  invalid_credentials: 'Wrong e-mail or password.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  invalid_identity_token: 'That sign-in did not work. Please try again.',
  platform_unavailable: 'That sign-in is unavailable. Use your e-mail instead.',
  invalid_reset_code: 'That code is wrong or has expired.',
  password_reset_unavailable: 'Password reset is unavailable right now.',
  unsupported_file: 'Unsupported file',
  track_too_long: 'This song is longer than 15 minutes.',
  file_too_large: 'This file is larger than 1 GB.',
  too_many_uploads: 'Too many unfinished imports. Retry or delete one first.',
  track_locked: 'Unlock this track to play all of it.',
  track_not_ready: 'This track is not ready yet.',
  quota_exceeded: 'You have used this month’s free separations.',
  insufficient_credits: 'You do not have enough credits.',
  too_many_jobs: 'Your queue is full. Wait for a track to finish.',
  job_conflict: 'This track is already being prepared.',
  job_failed: 'This track could not be finished. You were not charged.',
  job_timeout: 'This track took too long. You were not charged.',
  invalid_receipt: 'We could not verify that. Please try again.',
  receipt_already_used: 'That purchase belongs to another account.',
  purchases_unavailable: 'Purchases are unavailable right now.',
  rewards_unavailable: 'Videos are unavailable right now.',
};

/** Returns text for the user; never the error's own message. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? ERROR_MESSAGES[error.code]
    : GENERIC_MESSAGE;
}
