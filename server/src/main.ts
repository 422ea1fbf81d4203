import { pino } from 'pino';
import { createIdentityVerifier } from './auth/identityVerifier.js';
import { createSmtpMailer } from './auth/mailer.js';
import { CATALOG_PRESETS } from './catalog/presets.js';
import { parseConfig } from './config.js';
import { createDispatcher } from './jobs/dispatch/createDispatcher.js';
import { runUntilSignal } from './shutdown.js';
import { startServer } from './startServer.js';
import { assertFfmpegAvailable } from './worker/decoding/ffmpeg.js';

await assertFfmpegAvailable();
const config = parseConfig(process.env);
const logger = pino({ level: config.LOG_LEVEL });
const server = await startServer(config, {
  logger,
  dispatcher: createDispatcher(config, logger),
  catalogPresets: CATALOG_PRESETS,
  identityVerifier: createIdentityVerifier(config),
  mailer: createSmtpMailer(config),
});
await runUntilSignal(server, logger);
