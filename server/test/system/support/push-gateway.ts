import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

/** Registers a device whose token is the user's id. */
export function registerTestDevice(user) {
  return user.api.put('/me/push-token').send({ token: user.id, platform: 'android' }).expect(204);
}

/** Records the pushes of production processes. A held response keeps the push's job running. */
export async function startPushGateway() {
  const notifications = [];
  let heldResponses;
  const server = createServer(async (request, response) => {
    notifications.push(...(await readJson(request)).notifications);
    if (heldResponses) heldResponses.push(response);
    else response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    listPushTexts: (user) =>
      notifications.filter(({ tokens }) => tokens.includes(user.id)).map(({ message }) => message),
    holdResponses() {
      heldResponses = [];
    },
    releaseResponses() {
      heldResponses?.forEach((response) => response.end());
      heldResponses = undefined;
    },
    close: () => server.close().closeAllConnections(),
  };
}
