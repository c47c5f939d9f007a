import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';

const BAD_GATEWAY_RESPONSE = { statusCode: 502, headers: {}, body: 'Bad Gateway' };

async function forwardRequest(serverUrl, request) {
  const { url, method, headers } = request;
  const requestBody = await readBuffer(request);
  const response = await new Promise((resolve, reject) => {
    createRequest(serverUrl + url, { method, headers }, resolve)
      .on('error', reject)
      .end(requestBody);
  });
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: await readBuffer(response),
  };
}

function forwardUpgrade(serverUrl, request, clientSocket) {
  const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
  serverSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(clientSocket, serverSocket, clientSocket, () => undefined);
}

/** A reverse proxy for one client, which can drop the response to a committed write. */
export async function startFaultProxy(serverUrl) {
  const pendingResponses = new Set();
  let requestedDropCount = 0;
  let droppedResponseCount = 0;

  const server = createServer(async (request, response) => {
    const pendingResponse = forwardRequest(serverUrl, request).catch(() => BAD_GATEWAY_RESPONSE);
    pendingResponses.add(pendingResponse);
    const { statusCode, headers, body } = await pendingResponse;
    pendingResponses.delete(pendingResponse);

    const isCommittedWrite = request.method !== 'GET' && statusCode < 300;
    if (isCommittedWrite && droppedResponseCount < requestedDropCount) {
      droppedResponseCount += 1;
      response.destroy();
    } else {
      response.writeHead(statusCode, headers).end(body);
    }
  });
  server.on('upgrade', (request, socket) => forwardUpgrade(serverUrl, request, socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropNextResponse: () => (requestedDropCount += 1),
    getDroppedResponseCount: () => droppedResponseCount,
    /** Resolves when the server has answered every request that it received. */
    async closeConnections() {
      server.closeAllConnections();
      await Promise.all(pendingResponses);
    },
    close: () => server.close().closeAllConnections(),
  };
}
