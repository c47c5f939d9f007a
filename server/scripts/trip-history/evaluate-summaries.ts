// Usage: npm run evaluate:summaries -- <directory of recorded GPX files>
// Uploads each timed track segment as pings, and compares the summary with the segment's length.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createBenchEvent, createBenchUser } from '../../bench/support/bench-client.ts';
import { runWithBenchServer, type BenchServer } from '../../bench/support/bench-server.ts';
import { calculateLengthM, type Coordinates } from '../../src/modules/geo/geometry.ts';
import type { TripSummary } from '../../src/modules/trip-history/schemas.ts';

/** GPX has no accuracy, so each segment is uploaded once with each of these. */
const ACCURACIES_M = [5, 10, 20];
const MAX_ERROR_PERCENT = 5;
const BATCH_SIZE = 500;

interface TimedPoint extends Coordinates {
  timeMs: number;
}

function parseTimedSegments(gpx: string): TimedPoint[][] {
  const parsePoint = (text: string): TimedPoint => ({
    lat: Number(/lat="(.*?)"/.exec(text)?.[1]),
    lng: Number(/lon="(.*?)"/.exec(text)?.[1]),
    timeMs: Date.parse(/<time>(.*?)</.exec(text)?.[1] ?? ''),
  });
  return (gpx.match(/<trkseg>.*?<\/trkseg>/gs) ?? [])
    .map((segment) =>
      segment
        .split('<trkpt')
        .map(parsePoint)
        .filter(({ timeMs }) => timeMs > 0),
    )
    .filter((points) => points.length > 1);
}

async function summarizeDistanceM(
  server: BenchServer,
  points: TimedPoint[],
  accuracyM: number,
): Promise<number> {
  const user = await createBenchUser(server);
  const path = `/events/${(await createBenchEvent(user, [])).id}`;
  const offsetMs = Date.now() - points.at(-1)!.timeMs;
  const mode = 'walk';
  const pings = points.map(({ lat, lng, timeMs }) => ({
    lat,
    lng,
    accuracyM,
    mode,
    at: new Date(timeMs + offsetMs).toISOString(),
  }));

  await user.sendRequest('PUT', `${path}/location-sharing`, {
    isSharing: true,
    mode,
    at: pings[0]!.at,
  });
  for (let startIndex = 0; startIndex < pings.length; startIndex += BATCH_SIZE) {
    await user.sendRequest('POST', `${path}/pings`, {
      pings: pings.slice(startIndex, startIndex + BATCH_SIZE),
    });
  }
  const { members } = await user.sendRequest<TripSummary>('GET', `${path}/summary`);
  return members[0]!.distanceM;
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('expected the directory of the GPX files as the first argument');

await runWithBenchServer(async (server) => {
  const results = [];
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.gpx'))) {
    for (const points of parseTimedSegments(await readFile(join(directory, fileName), 'utf8'))) {
      const lengthM = Math.round(calculateLengthM(points));
      for (const accuracyM of ACCURACIES_M) {
        const distanceM = await summarizeDistanceM(server, points, accuracyM);
        const errorPercent = Number((100 * (distanceM / lengthM - 1)).toFixed(1));
        results.push({ fileName, accuracyM, lengthM, distanceM, errorPercent });
      }
    }
  }
  console.table(results);
  if (results.some(({ errorPercent }) => Math.abs(errorPercent) > MAX_ERROR_PERCENT))
    process.exitCode = 1;
});
