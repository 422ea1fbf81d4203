import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { isNull } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { jobs, tracks } from '../../src/db/schema.js';
import { ApiError } from '../../src/http/ApiError.js';
import type { ApiRouter } from '../../src/http/ApiRouter.js';
import { listUnfinishedJobs } from '../../src/jobs/queries.js';
import { getTrack } from '../../src/tracks/queries.js';
import { saveTrackResult } from '../../src/tracks/updates.js';
import type { TaskResult } from '../../src/worker/task.js';
import { createAccount } from './accounts.js';
import type { ControlledDispatcher } from './ControlledDispatcher.js';
import { controlRoutes } from './controlRoutes.js';
import type { FakeMailer } from './FakeMailer.js';
import { createFixtureResult, writeFixtureAudio } from './fixtureTask.js';

async function createFixtureTrack(
  { database, media }: AppContext,
  ownerId: string,
  result: TaskResult,
) {
  const id = randomUUID();
  const packageDirectory = media.getPath('packages', id);
  await mkdir(packageDirectory);
  await writeFixtureAudio(packageDirectory, result);
  database
    .insert(tracks)
    .values({
      id,
      ownerId,
      source: 'imported',
      status: 'separating',
      title: result.title,
    })
    .run();
  saveTrackResult(database, id, result);
  return getTrack(database, ownerId, id);
}

export function addControlRoutes(
  router: ApiRouter,
  context: AppContext & {
    dispatcher: ControlledDispatcher;
    mailer: FakeMailer;
  },
): void {
  const { database, dispatcher, mailer } = context;

  router.addRoute(controlRoutes.checkReady, () => {
    const jobCount = listUnfinishedJobs(database, isNull(jobs.userId)).length;
    if (jobCount > 0) {
      throw new ApiError(
        'track_not_ready',
        `${jobCount} catalog tracks are not rendered yet`,
      );
    }
  });
  router.addRoute(controlRoutes.createUser, async ({ body }) => ({
    ...(await createAccount(database, body)),
    email: body.email,
    password: body.password,
  }));
  router.addRoute(controlRoutes.createTrack, ({ userId, body }) =>
    createFixtureTrack(context, userId, createFixtureResult(body)),
  );
  router.addRoute(controlRoutes.failNextJob, ({ userId, body }) =>
    dispatcher.failNextJob(userId, body.error),
  );
  router.addRoute(controlRoutes.holdNextJob, ({ userId }) =>
    dispatcher.holdNextJob(userId),
  );
  router.addRoute(controlRoutes.releaseJob, ({ userId, body }) =>
    dispatcher.releaseJob(userId, body.error),
  );
  router.addRoute(controlRoutes.getLastMail, ({ query }) => {
    const message = mailer.findLastMessage(query.email);
    if (!message)
      throw new ApiError('not_found', `No message was sent to ${query.email}`);
    return message;
  });
}
