const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** Runs `entryPath`, which is relative to the server's directory, and resolves when it listens. */
async function startServerProcess(entryPath, ...entryArguments) {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', entryPath, ...entryArguments], {
    cwd: join(__dirname, '../../server'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  const url = await new Promise((resolve, reject) => {
    serverProcess.once('exit', (code) => reject(new Error(`server exited with code ${code}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const address = line.match(/^Listening on (.+)/)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
  });

  return { url, serverProcess };
}

async function stopServerProcess(serverProcess) {
  if (serverProcess.kill('SIGTERM')) await once(serverProcess, 'exit');
}

module.exports = { startServerProcess, stopServerProcess };
