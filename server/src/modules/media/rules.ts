import type { MediaPurpose } from '../../db/tables/media.ts';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v', 'video/3gpp'];

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_VIDEO_BYTES = 100 * 1024 * 1024;

/** The purposes whose media belongs to an event. */
export const EVENT_PURPOSES: MediaPurpose[] = ['message', 'receipt'];

interface ReadRequest {
  isStaff: boolean;
  /** Whether the reader is an active participant of the media's event. */
  isParticipant: boolean;
  /** Whether the media belongs to a message with an open report. */
  isReported: boolean;
}

export function isVideoMime(mime: string): boolean {
  return VIDEO_MIME_TYPES.includes(mime);
}

export function getLimitBytes(mime: string): number {
  return isVideoMime(mime) ? MAX_VIDEO_BYTES : MAX_IMAGE_BYTES;
}

export function canReadMedia(purpose: MediaPurpose, request: ReadRequest): boolean {
  switch (purpose) {
    case 'avatar':
      return true;
    case 'message':
      return request.isParticipant || (request.isStaff && request.isReported);
    case 'receipt':
      return request.isParticipant;
    case 'idDocument':
      return request.isStaff;
  }
}
