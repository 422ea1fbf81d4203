import express, { type Express } from 'express';
import helmet from 'helmet';
import { addAuthRoutes } from './auth/handlers.js';
import { authenticateCaller } from './auth/sessions.js';
import { addBillingRoutes } from './billing/handlers.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { users } from './db/schema.js';
import { ApiRouter } from './http/ApiRouter.js';
import { healthRoutes } from './http/healthRoutes.js';
import {
  createRateLimiter,
  createRequestLogger,
  rejectUnknownRoute,
  sendError,
} from './http/middleware.js';
import { addJobRoutes } from './jobs/handlers.js';
import { addTrackRoutes } from './tracks/handlers.js';

export function createRouter(context: AppContext): ApiRouter {
  const { database } = context;
  const router = new ApiRouter(header => authenticateCaller(database, header));
  router.addRoute(healthRoutes.getHealth, () => {
    database.select({ id: users.id }).from(users).limit(1).get();
    return { status: 'ok' as const };
  });
  addAuthRoutes(router, context);
  addTrackRoutes(router, context);
  addJobRoutes(router, context);
  addBillingRoutes(router, context);
  return router;
}

export function createApp(
  config: Config,
  context: AppContext,
  router: ApiRouter,
): Express {
  return express()
    .set('trust proxy', config.TRUSTED_PROXY_COUNT)
    .disable('etag')
    .use(createRequestLogger(context.logger))
    .use(helmet())
    .use('/auth', createRateLimiter(config.AUTH_RATE_LIMIT))
    .use(router.middleware)
    .use(rejectUnknownRoute)
    .use(sendError);
}
