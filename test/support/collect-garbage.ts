import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// The modules and recorded mock calls of finished test files otherwise grow a worker's heap past
// 1 GB. Freeing that at exit exceeds the 500 ms after which Jest kills a worker and reports a leak.
afterAll(() => {
  jest.clearAllMocks();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
});
