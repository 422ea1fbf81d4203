import { buildAddon } from './buildAddon';

/** Compiles once, before Vitest starts its workers. */
export function setup(): void {
  buildAddon();
}
