import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const RETAINED_OUTPUT_LENGTH = 100_000;

export interface ProductionProcess {
  pid: number | undefined;
  exitCode: Promise<number | null>;
  /** The end of what the process wrote to stdout and stderr. */
  getOutput(): string;
  /** Resolves when the server listens, and rejects if it exits first. */
  waitForUrl(): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** `npm run typecheck` checks the types, and --noCheck emits the same files sooner. */
export async function buildProductionServer(): Promise<void> {
  await promisify(exec)('npm run build -- --noCheck', { cwd: SERVER_DIRECTORY });
}

/** Runs the production build on a free loopback port. */
export function spawnProductionServer(environment: NodeJS.ProcessEnv): ProductionProcess {
  const childProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      PUBLIC_URL: 'https://wayfolk.example',
      EMAIL_FROM: 'Wayfolk <hello@wayfolk.example>',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  let output = '';
  const appendOutput = (chunk: Buffer): void => {
    output += chunk.toString();
    if (output.length > 2 * RETAINED_OUTPUT_LENGTH) output = output.slice(-RETAINED_OUTPUT_LENGTH);
  };
  childProcess.stdout.on('data', appendOutput);
  childProcess.stderr.on('data', appendOutput);
  const exitCode = once(childProcess, 'close').then(() => childProcess.exitCode);
  let port: string | undefined;
  const findPort = (): string | undefined => (port ??= output.match(/"port":(\d+)/)?.[1]);

  return {
    pid: childProcess.pid,
    exitCode,
    getOutput: () => output,
    async waitForUrl() {
      while (!findPort()) {
        const isRunning = childProcess.exitCode === null && childProcess.signalCode === null;
        if (!isRunning) throw new Error(`server exited before listening: ${output}`);
        await Promise.race([once(childProcess.stdout, 'data'), exitCode]);
      }
      return `http://127.0.0.1:${findPort()}`;
    },
    stop(signal = 'SIGTERM') {
      childProcess.kill(signal);
      return exitCode;
    },
  };
}
