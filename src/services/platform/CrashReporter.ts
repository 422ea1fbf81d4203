export interface CrashReporter {
  /** `operation` is a fixed identifier such as "createJob"; it must hold no user data. */
  reportError(error: unknown, operation: string): void;
}
