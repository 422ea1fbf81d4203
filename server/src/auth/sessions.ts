import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { cacheStatement, type Database } from '../db/database.js';
import { sessions } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import type { Caller } from '../http/ApiRouter.js';
import type { Session } from './schemas.js';
import { getUser } from './users.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60_000;

const getCallerStatement = cacheStatement(database =>
  database
    .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('nowMs')),
      ),
    )
    .prepare(),
);

function deleteExpiredSessions(database: Database, userId: string): void {
  database
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), lte(sessions.expiresAt, new Date())),
    )
    .run();
}

export function createSession(database: Database, userId: string): Session {
  const user = getUser(database, userId);
  deleteExpiredSessions(database, userId);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  database
    .insert(sessions)
    .values({ tokenHash: hash('sha256', token), userId, expiresAt })
    .run();
  return { token, user };
}

export function authenticateCaller(
  database: Database,
  authorizationHeader = '',
): Caller {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const caller = getCallerStatement(database).get({
    tokenHash: hash('sha256', token),
    nowMs: Date.now(),
  });
  if (!caller) {
    throw new ApiError(
      'unauthorized',
      'The bearer token is missing, expired or revoked',
    );
  }
  return caller;
}

export function revokeSession(database: Database, tokenHash: string): void {
  database.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function revokeUserSessions(database: Database, userId: string): void {
  database.delete(sessions).where(eq(sessions.userId, userId)).run();
}
