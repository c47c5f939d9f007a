import type { PushCategory } from '../users/index.ts';
import type { PushData } from './schemas.ts';

const MAX_PUSH_AGE_MS = 6 * 60 * 60 * 1000;
const MAX_CALL_PUSH_AGE_MS = 60 * 1000;

/** The notification setting that silences each type of push. Other types have no setting. */
const CATEGORIES_BY_TYPE: Record<string, PushCategory> = {
  message: 'messages',
  event: 'events',
  invite: 'events',
  refund: 'events',
  expense: 'expenses',
  settlement: 'expenses',
  call: 'calls',
};

const graphemeSegmenter = new Intl.Segmenter();

export function getPushCategory(data: PushData): PushCategory | undefined {
  return CATEGORIES_BY_TYPE[data.type];
}

export function isUrgentPush(data: PushData): boolean {
  return data.type === 'sos';
}

/** Whether a push that the gateway has not yet accepted is too old to be useful. */
export function isPushExpired(data: PushData, ageMs: number): boolean {
  if (isUrgentPush(data)) return false;
  return ageMs > (data.type === 'call' ? MAX_CALL_PUSH_AGE_MS : MAX_PUSH_AGE_MS);
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const endIndex = graphemeSegmenter.segment(text).containing(maxLength - 1)?.index;
  return `${text.slice(0, endIndex)}…`;
}
