import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { MapPoint } from '@/shared/device';

import { GpxError } from './gpx-error';

const GPX_START_TAG_PATTERN = /<([\w.-]+:)?gpx[\s/>]/;
/** A UTF-8 decoder puts it in place of the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
/** "gpx" in UTF-16, decoded as UTF-8. */
const UTF16_TAG_NAME = 'g\0p\0x\0';
const MAX_REPORTED_VALUE_LENGTH = 20;

type TagName = 'gpx' | 'metadata' | 'name' | 'trk' | 'trkseg' | 'trkpt' | 'rte' | 'rtept' | 'wpt';

interface XmlElement extends Partial<Record<TagName, XmlElement[]>> {
  '#text'?: string;
  '@_lat'?: string;
  '@_lon'?: string;
}

export interface GpxContent {
  name?: string;
  /** The track segments and routes that have at least two points. */
  lines: MapPoint[][];
  waypoints: (MapPoint & { name?: string })[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  // Also enables numeric character references, such as `&#252;`.
  htmlEntities: true,
  jPath: false,
  isArray: (_tagName, _path, _isLeaf, isAttribute) => !isAttribute,
});

function parseRoot(text: string): XmlElement {
  if (text.includes(UTF16_TAG_NAME)) throw new GpxError('gpx_encoding', 'text is UTF-16');
  if (!GPX_START_TAG_PATTERN.test(text))
    throw new GpxError('gpx_wrong_format', 'text has no gpx element');
  // The parser alone would accept a truncated file and return a part of the route.
  const validation = XMLValidator.validate(text);
  if (validation !== true) throw new GpxError('gpx_malformed', validation.err.msg);

  const root = (parser.parse(text) as XmlElement).gpx?.[0];
  if (!root) throw new GpxError('gpx_wrong_format', 'the root element is not gpx');
  return root;
}

function parseName(element: XmlElement): string | undefined {
  const name = element.name?.[0]?.['#text']?.replace(/\s+/g, ' ').trim();
  if (name?.includes(REPLACEMENT_CHARACTER))
    throw new GpxError('gpx_encoding', `name "${name}" is not UTF-8`);
  return name || undefined;
}

function parsePoint({ '@_lat': lat = '', '@_lon': lon = '' }: XmlElement): MapPoint {
  const point = { lat: Number(lat), lng: Number(lon) };
  if (lat && lon && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180) return point;
  throw new GpxError('gpx_invalid_point', `lat "${lat}" or lon "${lon}" is not a coordinate`, {
    lat: lat.slice(0, MAX_REPORTED_VALUE_LENGTH),
    lon: lon.slice(0, MAX_REPORTED_VALUE_LENGTH),
  });
}

/** Reads GPX 1.0 or 1.1. Throws a GpxError for a file that cannot be a route. */
export function parseGpx(text: string): GpxContent {
  const root = parseRoot(text.trim());
  const { metadata = [], trk: tracks = [], rte: routes = [], wpt: waypointElements = [] } = root;
  const lines = [
    ...tracks.flatMap(({ trkseg = [] }) => trkseg.map(({ trkpt = [] }) => trkpt)),
    ...routes.map(({ rtept = [] }) => rtept),
  ]
    .filter((elements) => elements.length > 1)
    .map((elements) => elements.map(parsePoint));
  const waypoints = waypointElements.map((element) => ({
    ...parsePoint(element),
    name: parseName(element),
  }));
  if (lines.length === 0 && waypoints.length === 0)
    throw new GpxError('gpx_empty', 'gpx has no line and no waypoint');

  const namedElement = [...metadata, root, ...tracks, ...routes].find(parseName);
  return { name: namedElement && parseName(namedElement), lines, waypoints };
}
