import { hasErrorCode } from '../../api/ApiError';

export class InsufficientStorageError extends Error {
  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`${requiredByteCount} bytes are required, ${freeByteCount} are free`);
    this.name = 'InsufficientStorageError';
  }
}

/** True for an error that says nothing about the request itself, so that it can be sent again. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'server_unreachable',
    'unauthorized',
    'rate_limited',
  );
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted');
}
