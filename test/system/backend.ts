import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Starts the production server on a private PostgreSQL cluster, with an event of four users. */
export async function startBackend() {
  const childProcess = fork('test/system/fault-run-backend.ts', {
    cwd: resolve('server'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(childProcess, 'exit');

  async function receiveReply() {
    const [reply] = await Promise.race([once(childProcess, 'message'), exit]);
    if (!childProcess.connected) throw new Error(`backend exited with code ${reply}`);
    return reply;
  }

  return {
    ...(await receiveReply()),
    runCommand(commandName) {
      childProcess.send(commandName);
      return receiveReply();
    },
    async close() {
      if (childProcess.connected) childProcess.disconnect();
      await exit;
    },
  };
}
