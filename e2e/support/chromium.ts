import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first because it opens a browser context about twice as fast. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Headless Chromium has no WebGL for the map and no microphone for calls without these.
  '--enable-unsafe-swiftshader',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
