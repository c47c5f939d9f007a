import { createBenchEvent, type BenchUser } from '../../bench/support/bench-client.ts';
import { buildJsonRequest, type HttpRequest } from '../../bench/support/http-client.ts';
import type { AccessRow } from './access-rows.ts';
import type { CallerName, Fixture } from './fixture.ts';
import { getOperation } from './operations.ts';

/** The values must already be percent-encoded. */
type UrlValues = Record<string, string | number | undefined>;

export interface ExampleInput {
  params?: UrlValues;
  query?: UrlValues;
  /** A Buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
}

/** A valid request for one operation. */
export interface Example {
  operationId: string;
  /** Distinguishes the examples of one operation. */
  variant?: string;
  access: AccessRow;
  /** Who sends the request outside the access test. The default is the organiser. */
  callerName?: CallerName;
  /** Set if the fixture is unusable afterwards. Other examples can repeat on it in any order. */
  consumesFixture?: boolean;
  /** Set if `prepareInput` uses `caller`, so that callers cannot share an input. */
  dependsOnCaller?: boolean;
  /** The input's ids that may belong to another event, as paths such as `query.userId`. */
  unscopedIds?: string[];
  /** The tables in which even a refused request records its attempt. */
  attemptTables?: string[];
  /** Set if it needs a stand-in that the production build does not have. */
  needsDevServer?: boolean;
  /** Creates the state that the request needs. For a paged list, each call adds an item. */
  prepareInput?(fixture: Fixture, caller: BenchUser): ExampleInput | Promise<ExampleInput>;
}

export function getExampleName({ operationId, variant }: Example): string {
  return variant ? `${operationId} (${variant})` : operationId;
}

export function getDefaultCaller(example: Example, fixture: Fixture): BenchUser {
  return fixture[example.callerName ?? 'organiser'];
}

export function getEventInput({ event }: Fixture): ExampleInput {
  return { params: { id: event.id } };
}

/** Adds an item to each of the organiser's lists that has one item per event. */
export async function prepareEventList({ organiser }: Fixture): Promise<ExampleInput> {
  await createBenchEvent(organiser, []);
  return {};
}

export function buildHttpRequest(
  { operationId }: Example,
  { params = {}, query = {}, body }: ExampleInput,
  token: string | undefined,
): HttpRequest {
  const operation = getOperation(operationId);
  const path = operation.path.replaceAll(
    /\{(\w+)\}/g,
    (_, name: string) => `${params[name] ?? ''}`,
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  const url = queryString ? `${path}?${queryString}` : path;
  if (!Buffer.isBuffer(body)) return buildJsonRequest(token, operation.method, url, body);

  const request = buildJsonRequest(token, operation.method, url);
  const [contentType = ''] = Object.keys(operation.requestBody?.content ?? {});
  return { ...request, headers: { ...request.headers, 'Content-Type': contentType }, body };
}

export async function prepareInput(
  example: Example,
  fixture: Fixture,
  caller: BenchUser = getDefaultCaller(example, fixture),
): Promise<ExampleInput> {
  return (await example.prepareInput?.(fixture, caller)) ?? {};
}

export async function prepareRequest(example: Example, fixture: Fixture): Promise<HttpRequest> {
  const { token } = getDefaultCaller(example, fixture);
  return buildHttpRequest(example, await prepareInput(example, fixture), token);
}
