interface BlobStorage {
  readBlob(fileName: string): Promise<Blob | undefined>;
  writeBlob(fileName: string, blob: Blob): Promise<string>;
  getFileUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

export async function fetchBlob(uri: string, headers?: HeadersInit): Promise<Blob> {
  return (await fetch(uri, { headers })).blob();
}

/** Stands in for a directory. Cache Storage keeps the files across a reload. */
export function createBlobStorage(cacheName: string): BlobStorage {
  const objectUrlsByFileName = new Map<string, string>();

  function getObjectUrl(fileName: string, blob: Blob): string {
    const objectUrl = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(blob);
    objectUrlsByFileName.set(fileName, objectUrl);
    return objectUrl;
  }

  async function readBlob(fileName: string): Promise<Blob | undefined> {
    return (await caches.match(`/${fileName}`, { cacheName }))?.blob();
  }

  return {
    readBlob,
    async writeBlob(fileName, blob) {
      await (await caches.open(cacheName)).put(`/${fileName}`, new Response(blob));
      return getObjectUrl(fileName, blob);
    },
    async getFileUri(fileName) {
      const blob = await readBlob(fileName);
      return blob ? getObjectUrl(fileName, blob) : null;
    },
    async listFileNames() {
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async deleteFile(fileName) {
      await (await caches.open(cacheName)).delete(`/${fileName}`);
    },
  };
}
