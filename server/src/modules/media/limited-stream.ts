import { finished, Transform, type Readable, type TransformCallback } from 'node:stream';

import { PayloadTooLargeError } from '../../http/errors.ts';
import { UploadInterruptedError } from './errors.ts';

/**
 * Forwards `source`, and fails at the first chunk past `limitBytes`. Destroying it leaves `source`
 * open, so that the error response can still be written to the request's socket.
 */
export class LimitedStream extends Transform {
  byteCount = 0;

  constructor(
    source: Readable,
    private readonly limitBytes: number,
  ) {
    super();
    finished(source, (error) => {
      if (!error) return;
      this.destroy(
        new UploadInterruptedError(`the connection closed after ${this.byteCount} bytes`),
      );
    });
    source.pipe(this);
  }

  override _transform(chunk: Buffer, _encoding: string, callback: TransformCallback): void {
    this.byteCount += chunk.length;
    if (this.byteCount > this.limitBytes) callback(new PayloadTooLargeError(this.limitBytes));
    else callback(null, chunk);
  }
}
