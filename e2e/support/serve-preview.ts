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

const serveFile = sirv(outputDirectory, { single: true, etag: true });
const server = createServer((request, response) => {
  // Chromium's cache can return wrong bytes for concurrent ranges of a map archive.
  if (request.headers.range) response.setHeader('Cache-Control', 'no-store');
  // Chromium requests an icon by itself, and would log the 404 as a console error.
  if (request.url === '/favicon.ico') response.writeHead(204).end();
  else serveFile(request, response);
});
server.listen(0, '127.0.0.1', () => {
  console.log(`Listening on http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
