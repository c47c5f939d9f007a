import type { PushData } from './schemas.ts';

const graphemeSegmenter = new Intl.Segmenter();

export function isUrgentPush(data: PushData): boolean {
  return data.type === 'sos';
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const endIndex = graphemeSegmenter.segment(text).containing(maxLength - 1)?.index;
  return `${text.slice(0, endIndex)}…`;
}
