import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Without a collection per test file, the modules of finished files grow a worker's heap past 1 GB.
// Freeing that at exit exceeds the 500 ms after which Jest kills the worker and reports a leak.
afterAll(() => {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
});
