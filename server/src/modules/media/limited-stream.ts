import { finished, Transform, type Readable } from 'node:stream';

import { PayloadTooLargeError } from '../../http/errors.ts';
import { UploadInterruptedError } from './errors.ts';

/**
 * Forwards `source`, and fails at the first chunk past `limitBytes`. Destroying the result leaves
 * `source` open, so that the error response can still be written to the request's socket.
 */
export function createLimitedStream(source: Readable, limitBytes: number): Readable {
  let byteCount = 0;
  const limitedStream = new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      byteCount += chunk.length;
      if (byteCount > limitBytes) callback(new PayloadTooLargeError(limitBytes));
      else callback(null, chunk);
    },
  });
  finished(source, (error) => {
    if (!error) return;
    limitedStream.destroy(
      new UploadInterruptedError(`the connection closed after ${byteCount} bytes`),
    );
  });
  return source.pipe(limitedStream);
}
