import axios from 'axios';

import type { LocalFiles } from '@/shared/device';

const objectUrlsByFileName = new Map<string, string>();

/** Cache Storage keeps the files across a reload. */
function openStorage(): Promise<Cache> {
  return caches.open('local-files');
}

async function readBlob(fileName: string): Promise<Blob | undefined> {
  const response = await (await openStorage()).match(`/${fileName}`);
  return response?.blob();
}

export const localFiles: LocalFiles = {
  async importFile(temporaryUri, fileName) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await openStorage()).put(`/${fileName}`, new Response(blob));
    objectUrlsByFileName.set(fileName, temporaryUri);
    return blob.size;
  },
  deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  async getFileUri(fileName) {
    const blob = await readBlob(fileName);
    if (!blob) return null;
    const objectUrl = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(blob);
    objectUrlsByFileName.set(fileName, objectUrl);
    return objectUrl;
  },
  async listFileNames() {
    const requests = await (await openStorage()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteFile(fileName) {
    await (await openStorage()).delete(`/${fileName}`);
  },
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
