import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Uploads an asset of the fake picker as `sender`, and posts it to the event's chat. */
export async function postTestMedia(sender, event, asset, caption = '') {
  const id = randomUUID();
  const content = readFileSync(asset.uri);
  const mime = asset.video?.mime ?? 'image/jpeg';
  await sender.api.post('/media/uploads', {
    id,
    purpose: 'message',
    eventId: event.id,
    mime,
    bytes: content.length,
  });
  await sender.api.put(`/media/uploads/${id}`, content);
  return sender.api.post(`/chats/${event.chatId}/messages`, { id, kind: 'media', body: caption });
}
