import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { authRoutes } from '../../src/auth/routes.js';
import { billingRoutes } from '../../src/billing/routes.js';
import {
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
} from '../../src/http/ApiError.js';
import { healthRoutes } from '../../src/http/healthRoutes.js';
import type { RouteDefinition } from '../../src/http/routeDefinition.js';
import { jobRoutes } from '../../src/jobs/routes.js';
import { trackRoutes } from '../../src/tracks/routes.js';
import { uploadByteCountSchema } from '../../src/tracks/schemas.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

function describeContent(schema: z.ZodType | 'binary' | 'file') {
  return typeof schema === 'string'
    ? {
        'application/octet-stream': {
          schema: z.string().meta({ format: 'binary' }),
        },
      }
    : { 'application/json': { schema } };
}

function describeErrors(route: RouteDefinition): RouteConfig['responses'] {
  const codes = [...(route.errorCodes ?? [])];
  if (route.body) codes.push('invalid_request');
  if (!route.isPublic) codes.push('unauthorized');
  const statuses = codes.map(code => HTTP_STATUS_BY_ERROR_CODE[code]);
  return Object.fromEntries(
    statuses.map(status => [
      status,
      {
        description: codes
          .filter(code => HTTP_STATUS_BY_ERROR_CODE[code] === status)
          .join(', '),
        content: describeContent(errorResponseSchema),
      },
    ]),
  );
}

function describeRoute(
  operationId: string,
  route: RouteDefinition,
): RouteConfig {
  const { method, summary, params, query, headers, body, response } = route;
  return {
    operationId,
    method,
    path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
    summary,
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: describeContent(body) },
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: response && describeContent(response),
      },
      ...describeErrors(route),
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
});
const routes = {
  ...healthRoutes,
  ...authRoutes,
  ...trackRoutes,
  ...jobRoutes,
  ...billingRoutes,
};
for (const [operationId, route] of Object.entries(routes)) {
  registry.registerPath(describeRoute(operationId, route));
}
const document = new OpenApiGeneratorV31([
  ...registry.definitions,
  uploadByteCountSchema,
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Splitwax API', version: '1.0.0' },
});
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
