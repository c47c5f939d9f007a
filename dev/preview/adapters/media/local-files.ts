import axios from 'axios';

import type { LocalFiles } from '@/shared/device';

import { createBlobStorage, fetchBlob } from './blob-storage';

const { readBlob, writeBlob, ...fileOperations } = createBlobStorage('local-files');

export const localFiles: LocalFiles = {
  ...fileOperations,
  async importFile(temporaryUri, fileName) {
    const blob = await fetchBlob(temporaryUri);
    await writeBlob(fileName, blob);
    return blob.size;
  },
  // An object URL ends with its page. Revoking it earlier would break an element that is loading it.
  deleteTemporaryFile: async () => undefined,
  async uploadFile(fileName, { onProgress, ...request }) {
    const { status, data } = await axios.request<string>({
      ...request,
      data: await readBlob(fileName),
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    return { status, body: data };
  },
};
