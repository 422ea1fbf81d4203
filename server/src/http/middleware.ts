import type { ErrorRequestHandler, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';
import { pinoHttp, type StdSerializedResults } from 'pino-http';
import { isStorageFullError } from '../models/errorCode.js';
import { InvalidInputError } from '../worker/task.js';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from './ApiError.js';

const RATE_LIMIT_WINDOW_MS = 15 * 60_000;

/** Logs no headers, query or body, which hold tokens, file names and prompts. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: StdSerializedResults['req']) => ({
        method,
        path: url.split('?')[0],
      }),
      res: ({ statusCode }: StdSerializedResults['res']) => ({ statusCode }),
    },
    customLogLevel: (request, response) => {
      if (response.statusCode >= 500) return 'error';
      return request.method === 'GET' && response.statusCode < 400
        ? 'debug'
        : 'info';
    },
  });
}

export function createRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs: RATE_LIMIT_WINDOW_MS,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `The limit is ${limit} requests in ${RATE_LIMIT_WINDOW_MS} ms`,
        ),
      ),
  });
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError(
    'not_found',
    `No route matches ${request.method} ${request.path}`,
  );
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidInputError) {
    return new ApiError(error.code, error.message);
  }
  if (isStorageFullError(error)) {
    return new ApiError('storage_full', 'The server has no free disk space');
  }
  // Express, its body parser and its file sender put an HTTP status on their errors.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return error.status === 404
      ? new ApiError('not_found', 'The file does not exist')
      : new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export const sendError: ErrorRequestHandler = (
  error,
  request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message } = convertToApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) response.err = error;
  // Android's HTTP client reads the response only after it has sent the whole body.
  request.resume();
  response.status(status).json({ code, message });
};
