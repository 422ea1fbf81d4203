import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../db/database.js';
import { users } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import type { Credentials, Session } from './schemas.js';
import { createSession } from './sessions.js';
import { findPasswordUser } from './users.js';

/** Keyboards differ in whether they compose accented letters. */
const NORMALIZATION_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM));
}

export async function signUp(
  database: Database,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return database.transaction(() => {
    if (findPasswordUser(database, email)) {
      throw new ApiError('email_taken', `An account exists for email ${email}`);
    }
    const id = randomUUID();
    database
      .insert(users)
      .values({ id, provider: 'password', subject: email, email, passwordHash })
      .run();
    return createSession(database, id);
  });
}

export async function signIn(
  database: Database,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = findPasswordUser(database, email)?.passwordHash;
  const isMatch =
    passwordHash &&
    (await verify(passwordHash, password.normalize(NORMALIZATION_FORM)));
  // A password reset may have completed during verification.
  const user = findPasswordUser(database, email);
  if (!isMatch || user?.passwordHash !== passwordHash) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return createSession(database, user.id);
}
