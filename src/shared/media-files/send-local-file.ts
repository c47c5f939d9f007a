import { onlineManager } from '@tanstack/react-query';

import {
  ApiError,
  createOfflineError,
  createResponseError,
  createTimeoutError,
  getAuthorizationHeaders,
} from '../api';
import { getDevice, type FileUploadRequest } from '../device';
import type { LocalFile } from './local-files';

interface LocalFileRequest extends Pick<
  FileUploadRequest,
  'method' | 'signal' | 'onProgress' | 'continuesInBackground'
> {
  /** Relative to the API address. */
  path: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The status makes the outbox set the entry aside, since no retry can succeed. */
function createMissingFileError(fileName: string): ApiError {
  const message = `local file ${fileName} does not exist`;
  return new ApiError({ code: 'local_file_missing', message }, 422);
}

/** As `sendRequest`, with `file` streamed from the disk as the request body. */
export async function sendLocalFile<Result>(
  file: LocalFile,
  { path, ...request }: LocalFileRequest,
): Promise<Result> {
  const { apiUrl, localFiles } = getDevice();
  if (!(await localFiles.getFileUri(file.fileName))) throw createMissingFileError(file.fileName);

  const headers = { ...getAuthorizationHeaders(), 'Content-Type': file.mime };
  const response = await localFiles
    .uploadFile(file.fileName, { ...request, url: apiUrl + path, headers })
    .catch((error: unknown) => {
      if (request.signal?.aborted) throw error;
      // A transfer that breaks while the phone is online uses up a retry, because each attempt
      // can cost as much mobile data as the whole file.
      throw onlineManager.isOnline() ? createTimeoutError() : createOfflineError();
    });

  const body = parseJson(response.body);
  if (response.status !== 200 || !body) throw createResponseError(response.status, body);
  return body as Result;
}
