const { stopServerProcess } = require('./server-process');

module.exports = function stopServer() {
  return stopServerProcess(globalThis.serverProcess);
};
