import { signUp } from '../../src/auth/passwords.js';
import type { Credentials, Session } from '../../src/auth/schemas.js';
import { findPasswordUser, getUser, getUserRow } from '../../src/auth/users.js';
import { addLedgerEntry } from '../../src/billing/ledger.js';
import { reserveQuota } from '../../src/billing/quota.js';
import type { Database } from '../../src/db/database.js';

interface AccountSeed extends Credentials {
  credits: number;
  freeSeparationsUsed: number;
}

export const DEMO_ACCOUNT: AccountSeed = {
  email: 'dj@splitwax.test',
  password: 'splitwax-demo',
  credits: 100,
  freeSeparationsUsed: 0,
};

export async function createAccount(
  database: Database,
  seed: AccountSeed,
): Promise<Session> {
  const { token, user } = await signUp(database, seed);
  if (seed.credits > 0) {
    addLedgerEntry(database, user.id, {
      delta: seed.credits,
      reason: 'purchase',
      jobId: null,
    });
  }
  for (let count = 0; count < seed.freeSeparationsUsed; count++) {
    reserveQuota(database, getUserRow(database, user.id));
  }
  return { token, user: getUser(database, user.id) };
}

export async function seedDemoAccount(database: Database): Promise<void> {
  if (!findPasswordUser(database, DEMO_ACCOUNT.email)) {
    await createAccount(database, DEMO_ACCOUNT);
  }
}
