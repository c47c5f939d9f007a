// `npm run dev`: the dev server, then the browser preview and Metro for a development build.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../scripts/run-expo';

const API_PORT = process.env.PORT || '4000';
const METRO_PORT = process.env.METRO_PORT || '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT || '8082';
/** server/dev/main.ts prints this once the database is migrated and has the demo data. */
const API_READY_PREFIX = 'API: ';

const childProcesses: ChildProcess[] = [];

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  childProcesses.forEach((childProcess) => childProcess.kill());
}

/** Starts a Node process. When it exits, the others are stopped. */
function startProcess(nodeArguments: string[], options: SpawnOptions): ChildProcess {
  const childProcess = spawn(process.execPath, nodeArguments, options);
  childProcess.on('exit', (exitCode) => stopProcesses(exitCode ?? 1));
  childProcesses.push(childProcess);
  return childProcess;
}

/** Both start together, because each Metro start empties NativeWind's native style cache. */
function startBundlers(): void {
  const env = { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT };
  startProcess([EXPO_CLI_PATH, 'start', '--port', PREVIEW_PORT], {
    cwd: 'dev/preview',
    env: { ...env, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  }).stdout?.pipe(process.stdout);
  // This one has the terminal, for its QR code and keyboard shortcuts.
  startProcess([EXPO_CLI_PATH, 'start', '--dev-client', '--port', METRO_PORT], {
    env,
    stdio: 'inherit',
  });
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro, for a development build on a phone: http://localhost:${METRO_PORT}`);
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run `npm ci --prefix server`.");
  process.exit(1);
}

process.on('SIGINT', () => stopProcesses(0));
process.on('SIGTERM', () => stopProcesses(0));

const apiProcess = startProcess(['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', 'pipe', 'inherit'],
});
createInterface({ input: apiProcess.stdout! }).on('line', (line) => {
  if (line.startsWith(API_READY_PREFIX) && !apiProcess.killed) startBundlers();
  console.log(line);
});
