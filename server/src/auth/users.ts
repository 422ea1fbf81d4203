import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import {
  FREE_SEPARATION_LIMIT,
  getCurrentPeriodStart,
  getFreeSeparationsUsed,
  isPremium,
} from '../billing/quota.js';
import { cacheStatement, type Database } from '../db/database.js';
import { type UserRow, users } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import type { PlatformIdentity } from './identityVerifier.js';
import type { User } from './schemas.js';

const getUserStatement = cacheStatement(database =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare(),
);

/** Throws `unauthorized` when the account was deleted while its request was in progress. */
export function getUserRow(database: Database, userId: string): UserRow {
  const user = getUserStatement(database).get({ userId });
  if (!user)
    throw new ApiError('unauthorized', `User ${userId} does not exist`);
  return user;
}

export function getUser(database: Database, userId: string): User {
  const user = getUserRow(database, userId);
  return {
    id: user.id,
    email: user.email,
    premium: isPremium(user),
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    credits: user.credits,
    freeSeparationsUsed: getFreeSeparationsUsed(user),
    freeSeparationLimit: FREE_SEPARATION_LIMIT,
    periodStart: getCurrentPeriodStart(),
  };
}

export function findPasswordUser(
  database: Database,
  email: string,
): UserRow | undefined {
  return database
    .select()
    .from(users)
    .where(and(eq(users.provider, 'password'), eq(users.subject, email)))
    .get();
}

/** Matches on the subject only. Password accounts have unverified addresses, so an equal e-mail proves nothing. */
export function upsertPlatformUser(
  database: Database,
  identity: PlatformIdentity,
): UserRow {
  return database
    .insert(users)
    .values({ id: randomUUID(), ...identity })
    .onConflictDoUpdate({
      target: [users.provider, users.subject],
      set: { email: identity.email },
    })
    .returning()
    .get();
}
