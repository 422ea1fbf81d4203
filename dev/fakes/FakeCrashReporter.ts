import type { CrashReporter } from '../../src/services/platform/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; operation: string }[] = [];

  reportError(error: unknown, operation: string): void {
    this.reports.push({ error, operation });
  }
}
