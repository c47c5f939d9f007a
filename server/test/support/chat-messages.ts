import { randomUUID } from 'node:crypto';

export function buildTextInput(body = 'Hello') {
  return { id: randomUUID(), kind: 'text', body };
}

export async function postTestMessage(user, chatId, body = 'Hello') {
  const response = await user.api
    .post(`/chats/${chatId}/messages`)
    .send(buildTextInput(body))
    .expect(200);
  return response.body;
}

export async function getMessagePage(user, chatId, query = {}) {
  const response = await user.api.get(`/chats/${chatId}/messages`).query(query).expect(200);
  return response.body;
}
