// Usage: npm run evaluate:receipts -- <directory>
// The directory holds images and labels.json, a list of { file, currency, total, date }.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { postBytes } from '../../bench/support/post-bytes.ts';
import { createBenchUser } from '../../bench/support/bench-client.ts';
import { runWithBenchServer } from '../../bench/support/bench-server.ts';
import { measureLatency, summarizeLatency } from '../../bench/support/latency.ts';
import { formatDecimal } from '../../src/money.ts';

interface Label {
  file: string;
  currency: string;
  total: string;
  date: string;
}

const HEALTH_INTERVAL_MS = 50;
const IDLE_DURATION_MS = 5000;

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('expected the directory of the receipts as the first argument');
const labels: Label[] = JSON.parse(await readFile(join(directory, 'labels.json'), 'utf8'));

await runWithBenchServer(async (server) => {
  const user = await createBenchUser(server);

  async function pollHealth(signal: AbortSignal): Promise<object> {
    const durationsMs = [];
    while (!signal.aborted) {
      durationsMs.push(
        (await measureLatency(1, () => user.sendRequest('GET', '/health'))).medianMs,
      );
      await setTimeout(HEALTH_INTERVAL_MS);
    }
    return { ...summarizeLatency(durationsMs), maxMs: Math.max(...durationsMs.slice(1)) };
  }

  const idleHealth = await pollHealth(AbortSignal.timeout(IDLE_DURATION_MS));
  const scanning = new AbortController();
  const busyHealth = pollHealth(scanning.signal);

  const counts = { receipts: labels.length, correctTotals: 0, correctDates: 0 };
  const scanDurationsMs = [];
  for (const label of labels) {
    const image = await readFile(join(directory, label.file));
    const url = `${server.url}/receipts/scan?currency=${label.currency}`;
    const startedAtMs = performance.now();
    const scan = await postBytes<{ totalMinor: number | null; date: string | null }>(
      url,
      user,
      'image/jpeg',
      image,
    );
    scanDurationsMs.push(performance.now() - startedAtMs);

    const isTotalCorrect =
      Number(formatDecimal(scan.totalMinor ?? 0, label.currency)) === Number(label.total);
    if (isTotalCorrect) counts.correctTotals += 1;
    if (scan.date === label.date) counts.correctDates += 1;
    if (!isTotalCorrect || scan.date !== label.date)
      console.log(label.file, scan, 'expected', label.total, label.date);
  }
  scanning.abort();

  console.log(counts);
  console.table({
    scan: summarizeLatency(scanDurationsMs),
    'health, idle': idleHealth,
    'health, during scans': await busyHealth,
  });
});
