import { ApiError, ConflictError } from '../../http/errors.ts';

export class UploadCancelledError extends ConflictError {
  constructor(uploadId: string) {
    super('upload_cancelled', `upload ${uploadId} was cancelled or deleted`);
  }
}

/** The content did not arrive in full. The status is 408, so that the client sends it again. */
export class UploadInterruptedError extends ApiError {
  constructor(message: string) {
    super(408, 'upload_interrupted', message);
  }
}
