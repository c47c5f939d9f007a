import { randomUUID } from 'node:crypto';

import { waitForJobs } from './test-server.ts';

export function buildTextInput(body = 'Hello') {
  return { id: randomUUID(), kind: 'text', body };
}

export async function postTestMessage(user, chatId, body = 'Hello', fields = {}) {
  const response = await user.api
    .post(`/chats/${chatId}/messages`)
    .send({ ...buildTextInput(body), ...fields })
    .expect(200);
  return response.body;
}

export async function getMessagePage(user, chatId, query = {}) {
  const response = await user.api.get(`/chats/${chatId}/messages`).query(query).expect(200);
  return response.body;
}

export async function listMessagePushes(server, user) {
  await waitForJobs(server);
  return server.pushGateway.listPushes(user.id).filter((push) => push.data.type === 'message');
}
