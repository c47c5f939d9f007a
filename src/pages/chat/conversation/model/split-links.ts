import { find as findLinks } from 'linkifyjs';

/** Other schemes, such as `file:`, stay text. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
/** A domain's dot or a scheme's colon. Text without one skips the tokeniser. */
const LINK_SEPARATOR_PATTERN = /[.:]\S/;

interface TextSegment {
  text: string;
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  const links = LINK_SEPARATOR_PATTERN.test(text)
    ? findLinks(text, { defaultProtocol: 'https' })
    : [];
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const link of links) {
    if (!OPENABLE_URL_PATTERN.test(link.href)) continue;
    segments.push(
      { text: text.slice(startIndex, link.start) },
      { text: link.value, url: link.href },
    );
    startIndex = link.end;
  }
  return [...segments, { text: text.slice(startIndex) }].filter((segment) => segment.text);
}
