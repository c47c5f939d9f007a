import { getAuthorizationHeaders } from '../api';
import { getDevice, type MediaSource } from '../device';

/** The `source` of an image or a video that is loaded from the server. */
export function getMediaSource(key: string): MediaSource {
  return { uri: `${getDevice().apiUrl}/media/${key}`, headers: getAuthorizationHeaders() };
}
