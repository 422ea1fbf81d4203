import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Their messages hold only codes, sizes and identifiers from the source. Any other can quote user data. */
const SAFE_ERROR_TYPES = [
  'ApiError',
  'InsufficientStorageError',
  'ReferenceError',
  'TypeError',
];
/** Every URL, path and e-mail address contains one of these. */
const ADDRESS_PATTERN = /[/@]/;
const REDACTED_MESSAGE = '[redacted]';

function scrubException(exception: Exception): Exception {
  const { type = '', value = '' } = exception;
  const isSafe =
    SAFE_ERROR_TYPES.includes(type) && !ADDRESS_PATTERN.test(value);
  return { ...exception, value: isSafe ? value : REDACTED_MESSAGE };
}

/** Removes every field that can hold user data. Error types, stack traces, tags and device details stay. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}
