import { pino } from 'pino';
import pretty from 'pino-pretty';
import { createIdentityVerifier } from '../../src/auth/identityVerifier.js';
import { CATALOG_PRESETS } from '../../src/catalog/presets.js';
import type { Config } from '../../src/config.js';
import { FakeMailer } from './FakeMailer.js';
import {
  createFakeIdentityVerifier,
  fakePurchaseVerifier,
  fakeRewardVerifier,
} from './verifiers.js';

const logStream = pretty({
  ignore: 'pid,hostname',
  singleLine: true,
  sync: true,
});

/** Every service except the dispatcher, with stand-ins for the stores, ads, sign-in and mail. */
export function createFakeServices(config: Config) {
  const logger = pino({ level: config.LOG_LEVEL }, logStream);
  return {
    logger,
    catalogPresets: CATALOG_PRESETS,
    identityVerifier: createFakeIdentityVerifier(
      createIdentityVerifier(config),
    ),
    mailer: new FakeMailer(logger),
    purchaseVerifier: fakePurchaseVerifier,
    rewardVerifier: fakeRewardVerifier,
  };
}
