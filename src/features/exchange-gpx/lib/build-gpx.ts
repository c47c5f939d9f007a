import { XMLBuilder } from 'fast-xml-parser';

import type { RecordedPing } from '@/shared/api';

/** Control characters and unpaired surrogates, which XML 1.0 cannot represent even if escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** About 1 cm. A fixed count also avoids exponents, which `xsd:decimal` forbids. */
const DEGREE_DECIMAL_COUNT = 7;
const MAX_SEGMENT_PAUSE_MS = 10 * 60_000;

export interface GpxTrack {
  name: string;
  /** In time order. */
  pings: RecordedPing[];
}

const builder = new XMLBuilder({ ignoreAttributes: false });

function sanitizeText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '');
}

/** The GPX schema allows -180 and excludes 180. */
function formatLongitude(lng: number): string {
  const text = lng.toFixed(DEGREE_DECIMAL_COUNT);
  return Number(text) === 180 ? `-${text}` : text;
}

function buildSegments(pings: RecordedPing[]): { trkpt: object[] }[] {
  const segments: { trkpt: object[] }[] = [];
  let previousTimeMs = -Infinity;
  for (const { lat, lng, altitudeM, at } of pings) {
    const timeMs = Date.parse(at);
    if (timeMs - previousTimeMs > MAX_SEGMENT_PAUSE_MS) segments.push({ trkpt: [] });
    segments.at(-1)!.trkpt.push({
      '@_lat': lat.toFixed(DEGREE_DECIMAL_COUNT),
      '@_lon': formatLongitude(lng),
      ele: altitudeM?.toFixed(1),
      time: at,
    });
    previousTimeMs = timeMs;
  }
  return segments;
}

/** Returns a GPX 1.1 document with a track point for every ping. */
export function buildGpx(title: string, tracks: GpxTrack[]): string {
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Wayfolk',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: sanitizeText(title) },
      trk: tracks.map(({ name, pings }) => ({
        name: sanitizeText(name),
        trkseg: buildSegments(pings),
      })),
    },
  });
}
