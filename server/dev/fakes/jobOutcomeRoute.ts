import { z } from 'zod';
import type { ApiRouter } from '../../src/http/ApiRouter.js';
import type { ControlledDispatcher } from './ControlledDispatcher.js';

/** The route behind the app's development panel. */
export function addJobOutcomeRoute(
  router: ApiRouter,
  dispatcher: ControlledDispatcher,
): void {
  router.addRoute(
    {
      method: 'put',
      path: '/dev/job-outcome',
      summary: "Make the caller's jobs succeed or fail",
      body: z.object({ outcome: z.enum(['succeed', 'fail']) }),
      status: 204,
    },
    ({ userId, body }) => dispatcher.setJobOutcome(userId, body.outcome),
  );
}
