import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import {
  type BetterSQLite3Database,
  drizzle,
} from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

/**
 * One synchronous connection: every statement in a `transaction` callback belongs to that
 * transaction, and no other request runs between two statements without an `await`.
 */
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export function openDatabase(databasePath: string): Database {
  const client = new Sqlite(databasePath);
  client.pragma('journal_mode = WAL');
  // An acknowledged purchase must survive a power failure.
  client.pragma('synchronous = FULL');
  const database = drizzle({ client, casing: 'snake_case' });
  // A migration that rebuilds a table drops it, which would cascade to the rows that reference it.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  client.pragma('foreign_keys = ON');
  return database;
}

/**
 * Runs `write` without waiting for the disk, so a power failure can lose it. The wait blocks every
 * request, and it is long while a worker writes large files to the same file system.
 */
export function writeWithoutSync(database: Database, write: () => void): void {
  database.$client.pragma('synchronous = NORMAL');
  try {
    write();
  } finally {
    database.$client.pragma('synchronous = FULL');
  }
}

/** Returns a getter that prepares the statement once per connection. Building a query costs more than running it. */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return database => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
