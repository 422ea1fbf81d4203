import { z } from 'zod';
import type { ErrorCode } from '../models/errorCode.js';

/** The single source of a route's validation, handler types and OpenAPI operation. */
export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In Express syntax: `/tracks/:trackId`. */
  path: string;
  summary: string;
  /** A route requires a bearer token unless it is public. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  /** The schema of a JSON body, or `binary` for a body that the handler streams. */
  body?: z.ZodType | 'binary';
  status: number;
  /** The schema of a JSON response, or `file` when the handler returns the path of a file to send. */
  response?: z.ZodType | 'file';
  errorCodes?: readonly ErrorCode[];
}

/** Keyed by OpenAPI operation id. */
export type RouteDefinitions = Record<string, RouteDefinition>;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(128)
    .describe('A repeated key returns the resource that it first created.'),
});
