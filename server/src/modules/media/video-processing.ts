import type { MediaProperties } from '../../db/tables/media.ts';
import { createThumbnail, processImage } from './image-processing.ts';
import type { VideoProperties } from './schemas.ts';

/** Larger than a photo's, because a chat shows a video's thumbnail until the video is played. */
const THUMBNAIL_EDGE_PX = 480;

/** Replaces the client's frame with a thumbnail that the server encoded. */
export async function convertVideoProperties({
  frameBase64,
  ...properties
}: VideoProperties): Promise<MediaProperties> {
  const { content } = await processImage(Buffer.from(frameBase64, 'base64'), 'message');
  return { ...properties, thumbBase64: await createThumbnail(content, THUMBNAIL_EDGE_PX) };
}
