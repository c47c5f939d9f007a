import { promisify } from 'node:util';

import express, { type Request, type RequestHandler, type Response, type Router } from 'express';

import type { ServerContext } from '../context.ts';
import { authenticateToken, type Caller } from './authentication.ts';
import type { Route } from './define-route.ts';
import { ForbiddenError } from './errors.ts';
import type { RequestLimiter } from './rate-limit.ts';
import { parseInput } from './validation.ts';

const JSON_BODY_LIMIT_BYTES = 1024 * 1024;

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

function createBodyReader(route: Route): BodyReader | undefined {
  if (route.body) return promisify(express.json({ limit: JSON_BODY_LIMIT_BYTES }));
  const limit = route.rawBody?.bufferLimitBytes;
  return limit ? promisify(express.raw({ type: () => true, limit })) : undefined;
}

async function authorizeRequest(
  context: ServerContext,
  route: Route,
  request: Request,
): Promise<Caller | undefined> {
  if (route.access === 'public') return undefined;

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const caller = await authenticateToken(context.db, token);
  if (route.access !== 'session' && caller.displayName === '') {
    throw new ForbiddenError('profile_incomplete', 'set displayName with PUT /me first');
  }
  if (route.access === 'staff' && !caller.isStaff) {
    throw new ForbiddenError('staff_required', `${route.operationId} requires a staff account`);
  }
  return caller;
}

function createRouteHandler(
  context: ServerContext,
  route: Route,
  limitRequest: RequestLimiter,
): RequestHandler {
  const readBody = createBodyReader(route);

  return async (request, response) => {
    // iOS would keep a cacheable response on disk after sign-out. A handler can override this.
    response.set('Cache-Control', 'no-store');
    const caller = await authorizeRequest(context, route, request);
    await limitRequest(`${route.rateLimitBucket ?? 'general'}:${caller?.userId ?? request.ip}`);
    await readBody?.(request, response);

    const result = await route.handle({
      context,
      caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    });

    if (route.response) response.json(route.response.parse(result));
    else if (!route.rawResponse) response.status(204).end();
  };
}

export function createRouter(
  context: ServerContext,
  routes: Route[],
  limitRequest: RequestLimiter,
): Router {
  const router = express.Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRouteHandler(context, route, limitRequest));
  }
  return router;
}
