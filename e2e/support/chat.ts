import { randomUUID } from 'node:crypto';

const BATCH_SIZE = 10;

export function postMessage(sender, chatId, body) {
  return sender.api.post(`/chats/${chatId}/messages`, { id: randomUUID(), kind: 'text', body });
}

/** Calls `sendRequest` `requestCount` times, BATCH_SIZE at a time. */
export async function repeatRequest(requestCount, sendRequest) {
  for (let sentCount = 0; sentCount < requestCount; sentCount += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, requestCount - sentCount);
    await Promise.all(Array.from({ length }, () => sendRequest()));
  }
}
