import type { AlbumItem } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatTime } from '@/shared/lib/dates';
import { isVideoMime } from '@/shared/media-files';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Formats a duration or a position in a video as `m:ss`. */
export function formatVideoTime(timeMs: number): string {
  const secondCount = Math.round(timeMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** The number without its unit. It has a decimal if `totalBytes` is under 10 MB. */
export function formatMegabytes(bytes: number, totalBytes = bytes): string {
  const megabytes = bytes === 0 ? 0 : Math.max(bytes / BYTES_PER_MEGABYTE, 0.1);
  return megabytes.toFixed(totalBytes < 10 * BYTES_PER_MEGABYTE ? 1 : 0);
}

export function getMediaLabel(mime: string): string {
  return i18n.t(isVideoMime(mime) ? 'media:video' : 'media:photo');
}

export function describeAlbumItem({ media, sentAt }: AlbumItem): string {
  return i18n.t('media:album.itemLabel', {
    kind: getMediaLabel(media.mime),
    time: formatTime(sentAt),
  });
}

export function convertToJpegUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
