import type { MediaPurpose } from '../../db/tables/media.ts';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

/** The purposes whose media belongs to an event. */
export const EVENT_PURPOSES: MediaPurpose[] = ['message', 'receipt'];

interface Reader {
  isStaff: boolean;
  /** Whether the reader is an active participant of the media's event. */
  isParticipant: boolean;
}

export function canReadMedia(purpose: MediaPurpose, reader: Reader): boolean {
  switch (purpose) {
    case 'avatar':
      return true;
    case 'message':
    case 'receipt':
      return reader.isParticipant;
    case 'idDocument':
      return reader.isStaff;
  }
}
