import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;

/** Below the ephemeral range, so that no outgoing connection takes a stopped service's port. */
let lastPort = randomInt(20_000, 30_000);

export async function findFreePort() {
  const port = ++lastPort;
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

/** A program that can be stopped and started again. `checkReadiness` throws until it is ready. */
export function createService({
  command,
  args,
  spawnOptions,
  stopSignal = 'SIGKILL',
  checkReadiness,
}) {
  let childProcess;
  const isRunning = () => childProcess?.exitCode === null && childProcess.signalCode === null;
  const sendStopSignal = () => childProcess.kill(stopSignal);

  async function stopProcess() {
    process.off('exit', sendStopSignal);
    if (isRunning() && sendStopSignal()) await once(childProcess, 'exit');
  }

  async function startProcess() {
    if (isRunning()) return;
    let output = '';
    childProcess = spawn(command, args, spawnOptions);
    childProcess.stdout.on('data', (chunk) => (output += chunk));
    childProcess.stderr.on('data', (chunk) => (output += chunk));
    await once(childProcess, 'spawn');
    process.on('exit', sendStopSignal);

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    let lastError;
    while (isRunning() && Date.now() < deadlineMs) {
      try {
        await checkReadiness();
        return;
      } catch (error) {
        lastError = error;
        await sleep(200);
      }
    }
    await stopProcess();
    throw new Error(`${command} did not become ready:\n${output.slice(-4000)}`, {
      cause: lastError,
    });
  }

  return { start: startProcess, stop: stopProcess };
}
