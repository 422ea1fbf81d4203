import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { type UserRow, users } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';

export const FREE_SEPARATION_LIMIT = 3;

/** Returns the first day of the current UTC month as YYYY-MM-DD. */
export function getCurrentPeriodStart(): string {
  return `${new Date().toISOString().slice(0, 'YYYY-MM'.length)}-01`;
}

export function isPremium(user: UserRow): boolean {
  return user.premiumUntil !== null && user.premiumUntil > new Date();
}

export function getFreeSeparationsUsed(user: UserRow): number {
  return user.periodStart === getCurrentPeriodStart()
    ? user.freeSeparationsUsed
    : 0;
}

export function assertQuotaAvailable(user: UserRow): void {
  if (
    !isPremium(user) &&
    getFreeSeparationsUsed(user) >= FREE_SEPARATION_LIMIT
  ) {
    throw new ApiError(
      'quota_exceeded',
      `All ${FREE_SEPARATION_LIMIT} free separations of this month are used`,
    );
  }
}

/** Returns the period that was charged, or null for a Premium user. */
export function reserveQuota(database: Database, user: UserRow): string | null {
  if (isPremium(user)) return null;
  assertQuotaAvailable(user);
  const periodStart = getCurrentPeriodStart();
  database
    .update(users)
    .set({ periodStart, freeSeparationsUsed: getFreeSeparationsUsed(user) + 1 })
    .where(eq(users.id, user.id))
    .run();
  return periodStart;
}

/** A reservation from an earlier month does not add to the current month's quota. */
export function releaseQuota(
  database: Database,
  userId: string,
  periodStart: string,
): void {
  database
    .update(users)
    .set({ freeSeparationsUsed: sql`${users.freeSeparationsUsed} - 1` })
    .where(and(eq(users.id, userId), eq(users.periodStart, periodStart)))
    .run();
}
