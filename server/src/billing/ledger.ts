import { randomUUID } from 'node:crypto';
import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { creditLedger, users } from '../db/schema.js';
import type { LedgerEntry } from './schemas.js';

/** A job that is cancelled adds two entries at no cost, so a ledger can grow without bound. */
const MAX_LISTED_ENTRY_COUNT = 500;

/** The only writer of `users.credits`, which therefore equals the sum of the ledger. */
export function addLedgerEntry(
  database: Database,
  userId: string,
  entry: Pick<LedgerEntry, 'delta' | 'reason' | 'jobId'>,
): void {
  database.transaction(() => {
    database
      .insert(creditLedger)
      .values({ id: randomUUID(), userId, ...entry })
      .run();
    database
      .update(users)
      .set({ credits: sql`${users.credits} + ${entry.delta}` })
      .where(eq(users.id, userId))
      .run();
  });
}

export function listLedgerEntries(
  database: Database,
  userId: string,
): LedgerEntry[] {
  return database
    .select()
    .from(creditLedger)
    .where(eq(creditLedger.userId, userId))
    .orderBy(desc(creditLedger.sequenceNumber))
    .limit(MAX_LISTED_ENTRY_COUNT)
    .all()
    .map(({ id, delta, reason, jobId, at }) => ({
      id,
      delta,
      reason,
      jobId,
      at: at.toISOString(),
    }));
}
