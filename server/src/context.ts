import type { Logger } from 'pino';
import type { IdentityVerifier } from './auth/identityVerifier.js';
import type { Mailer } from './auth/mailer.js';
import type { PurchaseVerifier, RewardVerifier } from './billing/verifiers.js';
import type { CatalogPreset } from './catalog/presets.js';
import type { Database } from './db/database.js';
import type { TaskDispatcher } from './jobs/dispatch/TaskDispatcher.js';
import type { JobScheduler } from './jobs/JobScheduler.js';
import type { MediaStore } from './tracks/MediaStore.js';

/** What an entry point passes in. A route refuses its requests when its optional service is absent. */
export interface Services {
  logger: Logger;
  dispatcher: TaskDispatcher;
  catalogPresets: readonly CatalogPreset[];
  identityVerifier: IdentityVerifier;
  mailer?: Mailer;
  purchaseVerifier?: PurchaseVerifier;
  rewardVerifier?: RewardVerifier;
}

export interface JobContext extends Pick<Services, 'logger' | 'dispatcher'> {
  database: Database;
  media: MediaStore;
}

export interface AppContext extends Services, JobContext {
  scheduler: JobScheduler;
}
