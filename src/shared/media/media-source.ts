import { getAuthorizationHeaders } from '../api';
import { getDevice } from '../device';

interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** The `source` of an image or a video that is loaded from the server. */
export function getMediaSource(key: string): MediaSource {
  return { uri: `${getDevice().apiUrl}/media/${key}`, headers: getAuthorizationHeaders() };
}
