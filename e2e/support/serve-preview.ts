// Exports the browser preview and serves it on a free port until SIGTERM.
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { runExpo } from '../../scripts/run-expo';

const outputDirectory = mkdtempSync(join(tmpdir(), 'wayfolk-preview-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
process.on('SIGTERM', () => process.exit());

runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], { cwd: 'dev/preview' });

const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
server.listen(0, '127.0.0.1', () => {
  console.log(`Listening on http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
