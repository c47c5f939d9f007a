const { spawn } = require('node:child_process');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** Starts the dev server on a temporary database, and passes its address to the test files. */
module.exports = async function startServer() {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/temporary-main.ts'], {
    cwd: join(__dirname, '../../server'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.serverProcess = serverProcess;

  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    serverProcess.once('exit', (code) => reject(new Error(`server exited with code ${code}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const url = line.match(/^Listening on (.+)/)?.[1];
      if (url) resolve(url);
      else console.error(line);
    });
  });
};
