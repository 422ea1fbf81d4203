import type { AppContext } from '../context.js';
import type { ApiRouter } from '../http/ApiRouter.js';
import { createJob } from './createJob.js';
import { getJob, listJobs } from './queries.js';
import { jobRoutes } from './routes.js';

export function addJobRoutes(
  router: ApiRouter,
  { database, scheduler }: AppContext,
): void {
  router.addRoute(jobRoutes.listJobs, ({ userId }) => ({
    jobs: listJobs(database, userId),
  }));
  router.addRoute(jobRoutes.createJob, ({ userId, headers, body }) => {
    const jobId = createJob(database, {
      userId,
      idempotencyKey: headers['idempotency-key'],
      request: body,
    });
    scheduler.dispatchJobs();
    return getJob(database, userId, jobId);
  });
  router.addRoute(jobRoutes.getJob, ({ userId, params }) =>
    getJob(database, userId, params.jobId),
  );
}
