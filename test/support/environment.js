const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Jest warns if a worker takes over 500 ms to exit, and V8 needs longer than that to free the heap
// of a few screen tests. `process.exit` skips that step. The `exit` event fires only when the event
// loop is empty, so a leaked timer or socket still causes the warning.
const isWorker = process.send !== undefined;
if (isWorker) process.once('exit', (exitCode) => process.exit(exitCode));

module.exports = ReactNativeEnvironment;
