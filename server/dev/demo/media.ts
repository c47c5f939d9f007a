import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { ServerContext } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { messages } from '../../src/db/tables/chats.ts';
import { listActiveUserIds } from '../../src/modules/access/index.ts';
import { insertMessages } from '../../src/modules/chats/message-repository.ts';
import { advanceReadMarker } from '../../src/modules/chats/read-marker-repository.ts';
import type { MediaRef } from '../../src/modules/media/index.ts';
import { attachMedia, createUpload } from '../../src/modules/media/service.ts';
import { storeUploadContent } from '../../src/modules/media/upload-content.ts';
import demo from './demo.json' with { type: 'json' };
import { drawLandscape } from './landscapes.ts';

/** A pan across the landscape with the seed 1. */
const VIDEO_URL = new URL('landscape.mp4', import.meta.url);
const VIDEO_PROPERTIES = { width: 640, height: 480, durationMs: 12_000 };

/** The seed of a landscape, or the video. */
type DemoScene = number | 'video';

const ALBUM_ITEMS: [ageDays: number, scene: DemoScene, caption: string][] = [
  [38, 0, 'Photos from Saturday'],
  [38, 2, ''],
  [38, 'video', 'The view from the Wallberg'],
  [38, 4, ''],
  [38, 3, 'Worth staying up there for the last cable car'],
  [38, 5, ''],
  [37, 6, 'And Sunday morning'],
  [37, 7, ''],
  [37, 8, ''],
  [37, 10, ''],
  [37, 9, 'Last light before the drive home'],
];

interface DemoMessage {
  id: string;
  eventId: string;
  senderId: string;
}

/** Uploads and attaches the media of a demo message. */
export async function uploadDemoMedia(
  context: ServerContext,
  { id, eventId, senderId }: DemoMessage,
  scene: DemoScene,
): Promise<MediaRef> {
  const isVideo = scene === 'video';
  const photo = await sharp(Buffer.from(drawLandscape(isVideo ? 1 : scene)))
    .jpeg({ quality: 95 })
    .toBuffer();
  const content = isVideo ? await readFile(VIDEO_URL) : photo;
  await createUpload(context, senderId, {
    id,
    eventId,
    purpose: 'message',
    bytes: content.length,
    mime: isVideo ? 'video/mp4' : 'image/jpeg',
    video: isVideo ? { ...VIDEO_PROPERTIES, frameBase64: photo.toString('base64') } : undefined,
  });
  await storeUploadContent(context, senderId, id, { stream: Readable.from(content) });
  return attachMedia(context, { key: id, ownerId: senderId, purpose: 'message', eventId });
}

/** Fills the album of the past trip. */
export async function seedMedia(context: ServerContext): Promise<void> {
  const { db } = context;
  const { id: eventId, chatId } = demo.events.pastTrip;
  const userIds = await listActiveUserIds(db, eventId);

  for (const [index, [ageDays, scene, body]] of ALBUM_ITEMS.entries()) {
    const id = randomUUID();
    const senderId = getFirstRow(userIds.slice(Math.floor(index / 2) % userIds.length));
    const media = await uploadDemoMedia(context, { id, eventId, senderId }, scene);
    const { sequence } = getFirstRow(
      await insertMessages(db, chatId, [{ id, senderId, kind: 'media', body, media }]),
    );

    const sentAt = dayjs().subtract(ageDays, 'day').hour(18).minute(index).toISOString();
    await db.update(messages).set({ sentAt }).where(eq(messages.id, id));
    for (const userId of userIds) await advanceReadMarker(db, { chatId, userId, sequence });
  }
}
