import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { Caller } from './authentication.ts';

/**
 * - `public`: no session.
 * - `session`: a session, even with an incomplete profile.
 * - `profile`: a session and a complete profile.
 * - `staff`: a staff member.
 */
type AccessLevel = 'public' | 'session' | 'profile' | 'staff';

type ObjectSchema<Output> = z.ZodObject & z.ZodType<Output>;

interface RouteInput<Access extends AccessLevel, Params, Query, Body> {
  context: ServerContext;
  caller: Access extends 'public' ? undefined : Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Access extends AccessLevel, Params, Query, Body, Result> {
  /** Also the name of the function that is generated for the app. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/events/{id}`. */
  path: string;
  access: Access;
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  body?: z.ZodType<Body>;
  /**
   * A body that is not JSON. With `bufferLimitBytes`, `request.body` is a Buffer (undefined if the
   * request has no body). Without it, the handler reads `request` as a stream.
   */
  rawBody?: { contentType: string; bufferLimitBytes?: number };
  /** Fields that this schema does not list are removed. Without a schema, the status is 204. */
  response?: z.ZodType<Result>;
  /** A response that the handler writes to `response`. `schema` only documents it. */
  rawResponse?: { contentType: string; schema?: z.ZodType };
  /** Counts requests separately from the caller's general allowance. */
  rateLimitBucket?: string;
  handle(input: RouteInput<Access, Params, Query, Body>): NoInfer<Result | Promise<Result>>;
}

export type Route = RouteDefinition<AccessLevel, unknown, unknown, unknown, unknown>;

/** Declares a route. Its schemas validate the request, type the handler and document the API. */
export function defineRoute<Access extends AccessLevel, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Access, Params, Query, Body, Result>,
): Route {
  return definition as Route;
}
