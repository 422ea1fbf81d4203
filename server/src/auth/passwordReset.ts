import { hash, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { passwordResets, users } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { hashPassword } from './passwords.js';
import {
  type PasswordResetConfirmation,
  RESET_CODE_DIGIT_COUNT,
  type Session,
} from './schemas.js';
import { createSession, revokeUserSessions } from './sessions.js';
import { findPasswordUser } from './users.js';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code of the user. */
function createResetCode(database: Database, userId: string): string {
  const code = String(randomInt(10 ** RESET_CODE_DIGIT_COUNT)).padStart(
    RESET_CODE_DIGIT_COUNT,
    '0',
  );
  const reset = {
    userId,
    codeHash: hash('sha256', code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  database
    .insert(passwordResets)
    .values(reset)
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset })
    .run();
  return code;
}

/** Counts an attempt and returns whether `code` is valid. */
function verifyResetCode(
  database: Database,
  userId: string,
  code: string,
): boolean {
  return database
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.userId, userId),
        gt(passwordResets.expiresAt, new Date()),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning()
    .all()
    .some(reset => reset.codeHash === hash('sha256', code));
}

export async function requestPasswordReset(
  { database, mailer }: AppContext,
  email: string,
): Promise<void> {
  if (!mailer) {
    throw new ApiError(
      'password_reset_unavailable',
      'SMTP_URL is not configured',
    );
  }
  const user = findPasswordUser(database, email);
  if (!user) return;
  const code = createResetCode(database, user.id);
  await mailer.sendMail({
    to: email,
    subject: 'Reset your Splitwax password',
    text: [
      `Your Splitwax code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  });
}

export async function confirmPasswordReset(
  database: Database,
  { email, code, password }: PasswordResetConfirmation,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const user = findPasswordUser(database, email);
  if (!user || !verifyResetCode(database, user.id, code)) {
    throw new ApiError(
      'invalid_reset_code',
      'code is incorrect, used or expired',
    );
  }
  return database.transaction(() => {
    database
      .delete(passwordResets)
      .where(eq(passwordResets.userId, user.id))
      .run();
    database
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, user.id))
      .run();
    revokeUserSessions(database, user.id);
    return createSession(database, user.id);
  });
}
