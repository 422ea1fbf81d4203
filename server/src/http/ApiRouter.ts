import type { IncomingMessage } from 'node:http';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { ApiError } from './ApiError.js';
import type { RouteDefinition } from './routeDefinition.js';

export interface Caller {
  userId: string;
  tokenHash: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

type RouteInput<Route extends RouteDefinition> = {
  params: Parsed<Route['params']>;
  query: Parsed<Route['query']>;
  headers: Parsed<Route['headers']>;
  body: Route['body'] extends 'binary'
    ? IncomingMessage
    : Parsed<Route['body']>;
} & (Route extends { isPublic: true } ? unknown : Caller);

type RouteOutput<Route extends RouteDefinition> =
  Route['response'] extends 'file' ? string : Parsed<Route['response']>;

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    throw new ApiError('invalid_request', z.prettifyError(result.error));
  }
  return result?.data;
}

function parseRequest(route: RouteDefinition, request: Request) {
  return {
    params: parseInput(route.params, request.params),
    query: parseInput(route.query, request.query),
    headers: parseInput(route.headers, request.headers),
    body:
      route.body === 'binary' ? request : parseInput(route.body, request.body),
  };
}

function sendOutput(
  route: RouteDefinition,
  response: Response,
  output: unknown,
): void {
  response.status(route.status).set('Cache-Control', 'no-store');
  if (route.response === 'file') {
    // The data directory may be under a hidden directory.
    response.sendFile(String(output), { dotfiles: 'allow' });
  } else if (route.response) {
    response.json(output);
  } else {
    response.end();
  }
}

/** Binds route definitions to handlers, which receive authenticated and validated input. */
export class ApiRouter {
  readonly middleware = express.Router();

  constructor(
    private readonly authenticateCaller: (
      authorizationHeader?: string,
    ) => Caller,
  ) {}

  addRoute<const Route extends RouteDefinition>(
    route: Route,
    handleRequest: (
      input: RouteInput<Route>,
    ) => RouteOutput<Route> | Promise<RouteOutput<Route>>,
  ): void {
    const bodyParsers = route.body instanceof z.ZodType ? [express.json()] : [];
    this.middleware[route.method](
      route.path,
      ...bodyParsers,
      async (request, response) => {
        const caller = route.isPublic
          ? undefined
          : this.authenticateCaller(request.headers.authorization);
        const input = {
          ...caller,
          ...parseRequest(route, request),
        } as RouteInput<Route>;
        sendOutput(route, response, await handleRequest(input));
      },
    );
  }
}
