import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { PlatformProvider } from '../auth/schemas.js';
import type { LedgerEntry } from '../billing/schemas.js';
import type { Job, JobRequest } from '../jobs/schemas.js';
import type { CamelotKey } from '../models/camelot.js';
import type { StemRecord } from '../models/stems.js';
import type { MarkEdit, Track, TrackEdits } from '../tracks/schemas.js';

function defineTimestamp() {
  return integer({ mode: 'timestamp_ms' });
}

function defineCreationTimestamp() {
  return defineTimestamp()
    .notNull()
    .$defaultFn(() => new Date());
}

function defineUserReference() {
  return text().references(() => users.id, { onDelete: 'cascade' });
}

function defineTrackReference() {
  return text()
    .notNull()
    .references(() => tracks.id, { onDelete: 'cascade' });
}

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    provider: text().$type<'password' | PlatformProvider>().notNull(),
    /** The platform's `sub` claim, or the e-mail address of a password account. */
    subject: text().notNull(),
    email: text().notNull(),
    passwordHash: text(),
    premiumUntil: defineTimestamp(),
    credits: integer().notNull().default(0),
    /** Counts the month that begins at `periodStart`, which may have ended. */
    freeSeparationsUsed: integer().notNull().default(0),
    periodStart: text(),
    createdAt: defineCreationTimestamp(),
  },
  table => [
    uniqueIndex('users_identity').on(table.provider, table.subject),
    check('users_credits_nonnegative', sql`${table.credits} >= 0`),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: defineUserReference().notNull(),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const passwordResets = sqliteTable('password_resets', {
  userId: defineUserReference().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const tracks = sqliteTable(
  'tracks',
  {
    id: text().primaryKey(),
    /** Null for a catalog track. */
    ownerId: defineUserReference(),
    source: text().$type<Track['source']>().notNull(),
    status: text().$type<Track['status']>().notNull(),
    title: text().notNull(),
    artist: text(),
    genre: text(),
    durationMs: integer(),
    bpm: real(),
    key: text().$type<CamelotKey>(),
    isVocal: integer({ mode: 'boolean' }),
    gridOffsetMs: integer().notNull().default(0),
    isGridConfident: integer({ mode: 'boolean' }).notNull().default(true),
    stemLevels: text({ mode: 'json' }).$type<StemRecord<number>>(),
    marks: text({ mode: 'json' }).$type<MarkEdit[]>().notNull().default([]),
    hasArt: integer({ mode: 'boolean' }).notNull().default(false),
    pairId: text(),
    catalogIndex: integer(),
    originalFileName: text(),
    idempotencyKey: text(),
    createdAt: defineCreationTimestamp(),
  },
  table => [
    uniqueIndex('tracks_idempotency').on(table.ownerId, table.idempotencyKey),
  ],
);

/** Kept apart from `tracks`, so that edits are per user and a job's result cannot overwrite them. */
export const trackEdits = sqliteTable(
  'track_edits',
  {
    userId: defineUserReference().notNull(),
    trackId: defineTrackReference(),
    edits: text({ mode: 'json' }).$type<TrackEdits>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.trackId] }),
    index('track_edits_track').on(table.trackId),
  ],
);

export const jobs = sqliteTable(
  'jobs',
  {
    sequenceNumber: integer().primaryKey(),
    id: text().notNull().unique(),
    /** Null, like `request` and `idempotencyKey`, when the job renders a catalog track. */
    userId: defineUserReference(),
    trackId: defineTrackReference(),
    type: text().$type<Job['type']>().notNull(),
    request: text({ mode: 'json' }).$type<JobRequest>(),
    idempotencyKey: text(),
    status: text().$type<Job['status']>().notNull().default('queued'),
    stage: text().$type<Job['stage']>(),
    progress: real().notNull().default(0),
    error: text().$type<Job['error']>(),
    creditCost: integer().notNull().default(0),
    /** The month whose quota the job reserved, if any. */
    quotaPeriodStart: text(),
    attemptCount: integer().notNull().default(0),
    /** When the job was last running. */
    lastRunAt: defineTimestamp(),
    createdAt: defineCreationTimestamp(),
  },
  table => [
    uniqueIndex('jobs_idempotency').on(table.userId, table.idempotencyKey),
    index('jobs_last_run').on(table.userId, table.type, table.lastRunAt),
    index('jobs_queue').on(table.status, table.type),
    index('jobs_track').on(table.trackId),
  ],
);

export const creditLedger = sqliteTable(
  'credit_ledger',
  {
    sequenceNumber: integer().primaryKey(),
    id: text().notNull(),
    userId: defineUserReference().notNull(),
    delta: integer().notNull(),
    reason: text().$type<LedgerEntry['reason']>().notNull(),
    /** Not a foreign key, because an entry outlives a deleted track and its jobs. */
    jobId: text(),
    at: defineCreationTimestamp(),
  },
  table => [
    index('credit_ledger_user').on(table.userId),
    uniqueIndex('credit_ledger_job_reason').on(table.jobId, table.reason),
  ],
);

/** A row outlives its account without the user id, so that a new account cannot redeem it again. */
export const receipts = sqliteTable(
  'receipts',
  {
    type: text().$type<'purchase' | 'reward'>().notNull(),
    transactionId: text().notNull(),
    userId: text().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [
    primaryKey({ columns: [table.type, table.transactionId] }),
    index('receipts_user').on(table.userId),
  ],
);

export const unlocks = sqliteTable(
  'unlocks',
  {
    userId: defineUserReference().notNull(),
    trackId: defineTrackReference(),
    at: defineCreationTimestamp(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.trackId] }),
    index('unlocks_track').on(table.trackId),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type TrackRow = typeof tracks.$inferSelect;
export type JobRow = typeof jobs.$inferSelect;
