const { startServerProcess } = require('./server-process');

/** Starts the dev server on a temporary database, and passes its address to the test files. */
module.exports = async function startServer() {
  const { url, serverProcess } = await startServerProcess('dev/temporary-main.ts');
  globalThis.serverProcess = serverProcess;
  process.env.TEST_API_URL = url;
};
