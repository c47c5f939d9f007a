import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';

import packageJson from '../package.json' with { type: 'json' };
import type { Route } from '../src/http/define-route.ts';
import { errorBodySchema } from '../src/http/schemas.ts';
import { serverModules } from '../src/modules/index.ts';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

type RequestBody = NonNullable<RouteConfig['request']>['body'];

function describeRequestBody({ body, rawBody }: Route): RequestBody {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (rawBody) return { required: true, content: { [rawBody.contentType]: BINARY_CONTENT } };
  return undefined;
}

function describeSuccessResponse({ response, rawResponse }: Route): RouteConfig['responses'] {
  if (response) {
    return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
  }
  if (rawResponse) {
    const { contentType, schema } = rawResponse;
    const content = { [contentType]: schema ? { schema } : BINARY_CONTENT };
    return { 200: { description: 'OK', content } };
  }
  return { 204: { description: 'No content' } };
}

function describeRoute(route: Route, moduleName: string): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    tags: [moduleName],
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccessResponse(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

export function buildOpenApiDocument(): object {
  const routes = Object.entries(serverModules).flatMap(([moduleName, serverModule]) =>
    serverModule.routes.map((route) => describeRoute(route, moduleName)),
  );
  const socketEvents = Object.values(serverModules).flatMap(
    ({ socketEvents = [], socketHandlers = [] }) => [...socketEvents, ...socketHandlers],
  );

  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route })),
    ...socketEvents.map(({ payload }) => ({ type: 'schema' as const, schema: payload })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wayfolk API', version: packageJson.version },
  });
}
