import { resolve } from 'node:path';

/** npm runs a script in the package's directory, and gives the caller's in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return resolve(process.env.INIT_CWD ?? '', argument);
}
