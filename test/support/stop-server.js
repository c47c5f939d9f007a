const { once } = require('node:events');

module.exports = async function stopServer() {
  if (globalThis.serverProcess.kill('SIGTERM')) await once(globalThis.serverProcess, 'exit');
};
