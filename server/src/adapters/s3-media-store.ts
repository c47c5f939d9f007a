import { Readable } from 'node:stream';

import { NoSuchKey, NoSuchUpload, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import { UnavailableError } from '../http/errors.ts';
import type { MediaStore } from './media-store.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
/** Until the response headers arrive, so it does not limit a download. */
const REQUEST_TIMEOUT_MS = 30_000;
/** A download holds its socket, so 50 slow phones would exhaust the SDK's default pool. */
const AGENT_OPTIONS = { maxSockets: Infinity };

interface S3Settings {
  bucket: string;
  /** Undefined for Amazon S3. */
  endpoint?: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

function throwStorageError(error: NodeJS.ErrnoException): never {
  const reason = error.code ?? error.name;
  throw new UnavailableError('storage_unavailable', `the media store failed with ${reason}`);
}

export function createS3MediaStore({ bucket, ...clientSettings }: S3Settings): MediaStore {
  const client = new S3({
    ...clientSettings,
    forcePathStyle: clientSettings.endpoint !== undefined,
    // Not every S3-compatible store implements the optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });

  /** Also deletes the parts that another process is writing, or that a killed process left. */
  async function deleteObjectAndParts(key: string): Promise<void> {
    const { Uploads = [] } = await client.listMultipartUploads({ Bucket: bucket, Prefix: key });
    for (const { UploadId } of Uploads.filter((upload) => upload.Key === key)) {
      await client.abortMultipartUpload({ Bucket: bucket, Key: key, UploadId }).catch((error) => {
        if (!(error instanceof NoSuchUpload)) throw error;
      });
    }
    await client.deleteObject({ Bucket: bucket, Key: key });
  }

  const deleteObject = (key: string): Promise<void> =>
    deleteObjectAndParts(key).catch(throwStorageError);

  return {
    deleteObject,
    async writeObject(key, content) {
      // A queue of one part (5 MB) bounds the memory of an upload.
      const upload = new Upload({
        client,
        queueSize: 1,
        params: { Bucket: bucket, Key: key, Body: content },
      });
      await upload.done().catch(async (error) => {
        content.destroy();
        await deleteObject(key);
        // When the store fails, the SDK stops iterating `content`, which sets an AbortError on it.
        if (content.errored && content.errored.name !== 'AbortError') throw content.errored;
        throwStorageError(error);
      });
    },
    readObject: (key, range) =>
      client
        .getObject({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        })
        .then(
          ({ Body }) => Body as Readable,
          (error) => {
            if (error instanceof NoSuchKey) return undefined;
            // S3 refuses every range of an empty object.
            return error.name === 'InvalidRange' ? Readable.from([]) : throwStorageError(error);
          },
        ),
  };
}
