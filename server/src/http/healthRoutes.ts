import { z } from 'zod';
import type { RouteDefinitions } from './routeDefinition.js';

export const healthRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can read its database',
    isPublic: true,
    status: 200,
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  },
} as const satisfies RouteDefinitions;
