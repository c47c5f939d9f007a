import type { CDPSession, Page, Route, WebSocketRoute } from '@playwright/test';

import { getApiUrl } from './environment';

/** A method and an API path without its query, such as `GET /events/*`. `*` is one segment. */
type RequestPattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
type Restore = () => Promise<void>;

export interface NetworkControls {
  /** Blocks HTTP and the socket, and reports no connection. The app's own files still load. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Closes the socket and refuses new ones. HTTP still works. */
  blockSocket(): Promise<Restore>;
  /** Keeps matching requests pending. They reach the server on restore. */
  holdRequests(pattern: RequestPattern): Promise<Restore>;
  /** Answers matching requests with an API error, by default a 500. */
  failRequests(pattern: RequestPattern, error?: { status: number; code: string }): Promise<Restore>;
  /** Lets the server process the next matching request, then resets the connection. */
  dropNextResponse(pattern: RequestPattern): Promise<{ droppedStatus: Promise<number> }>;
}

/** Adds the URL of each request that it makes fail to `failedUrls`. */
export async function createNetworkControls(
  page: Page,
  cdpSession: CDPSession,
  failedUrls: Set<string>,
): Promise<NetworkControls> {
  const apiHost = new URL(getApiUrl()).host;
  const isApiUrl = (url: URL) => url.host === apiHost;
  const openSockets: WebSocketRoute[] = [];
  let isSocketBlocked = false;

  async function setSocketBlocked(isBlocked: boolean) {
    isSocketBlocked = isBlocked;
    if (isBlocked) await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
  }

  async function setNavigatorOnline(isOnline: boolean) {
    await cdpSession.send('Network.enable');
    await cdpSession.send('Network.overrideNetworkState', {
      offline: !isOnline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  function abortRequest(route: Route) {
    failedUrls.add(route.request().url());
    return route.abort('connectionreset');
  }

  async function interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => unknown,
  ) {
    const [method, path = ''] = pattern.split(' ');
    const pathRegex = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
    let isActive = true;
    await page.route(
      (url) => isApiUrl(url) && pathRegex.test(url.pathname),
      (route) =>
        isActive && route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
    return async () => {
      isActive = false;
    };
  }

  await page.routeWebSocket(isApiUrl, async (socket) => {
    if (isSocketBlocked) await socket.close();
    else openSockets.push(socket, socket.connectToServer());
  });

  return {
    async goOffline() {
      await page.route(isApiUrl, abortRequest);
      await setSocketBlocked(true);
      await setNavigatorOnline(false);
    },
    async goOnline() {
      await page.unroute(isApiUrl, abortRequest);
      await setSocketBlocked(false);
      await setNavigatorOnline(true);
    },
    async blockSocket() {
      await setSocketBlocked(true);
      return () => setSocketBlocked(false);
    },
    async holdRequests(pattern) {
      const heldRoutes: Route[] = [];
      const stopIntercepting = await interceptRequests(pattern, (route) => heldRoutes.push(route));
      return async () => {
        await stopIntercepting();
        await Promise.all(heldRoutes.map((route) => route.fallback()));
      };
    },
    failRequests(pattern, { status, code } = { status: 500, code: 'internal_error' }) {
      return interceptRequests(pattern, (route) => {
        failedUrls.add(route.request().url());
        return route.fulfill({ status, json: { code, message: 'injected by failRequests' } });
      });
    },
    async dropNextResponse(pattern) {
      let resolveStatus: (status: number) => void;
      const droppedStatus = new Promise<number>((resolve) => (resolveStatus = resolve));
      const stopIntercepting = await interceptRequests(pattern, async (route) => {
        await stopIntercepting();
        const response = await route.fetch();
        await abortRequest(route);
        resolveStatus(response.status());
      });
      return { droppedStatus };
    },
  };
}
