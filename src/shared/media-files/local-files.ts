import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { UploadInput } from '../api';
import { getDevice } from '../device';
import { outbox } from '../outbox';
import { registerUserDataCleanup } from '../user-data';
import { buildFileName } from './file-name';

/**
 * A file on the phone. It can be stored as JSON. The file exists until the app restarts, and for
 * as long after that as the payload of an outbox entry holds this object.
 */
export interface LocalFile {
  fileName: string;
  mime: UploadInput['mime'];
  bytes: number;
}

/** The files that this process created. A screen may hold them without an outbox entry. */
const createdFileNames = new Set<string>();

async function deleteFilesExcept(isInUse: (fileName: string) => boolean): Promise<void> {
  const { localFiles } = getDevice();
  for (const fileName of await localFiles.listFileNames()) {
    if (!isInUse(fileName)) await localFiles.deleteFile(fileName);
  }
}

registerUserDataCleanup(() => deleteFilesExcept(() => false));

export async function importLocalFile(
  temporaryUri: string,
  mime: LocalFile['mime'],
): Promise<LocalFile> {
  const fileName = buildFileName(randomUUID(), mime);
  createdFileNames.add(fileName);
  return { fileName, mime, bytes: await getDevice().localFiles.importFile(temporaryUri, fileName) };
}

/** Deletes a file before the next start would, for example because its content is sensitive. */
export function deleteLocalFile(file: LocalFile): Promise<void> {
  return getDevice().localFiles.deleteFile(file.fileName);
}

/** Deletes the files of earlier processes that no outbox entry names. The outbox must be loaded. */
export function deleteUnusedLocalFiles(): Promise<void> {
  const outboxJson = JSON.stringify(outbox.state.getState().entries);
  return deleteFilesExcept(
    (fileName) => createdFileNames.has(fileName) || outboxJson.includes(fileName),
  );
}

/** The URI that displays a local file: undefined while it is resolved, and null if it is missing. */
export function useLocalFileUri(fileName: string | undefined): string | null | undefined {
  const [resolved, setResolved] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    if (!fileName) return undefined;
    let isCurrent = true;
    void getDevice()
      .localFiles.getFileUri(fileName)
      .then((uri) => isCurrent && setResolved({ fileName, uri }));
    return () => {
      isCurrent = false;
    };
  }, [fileName]);

  return resolved?.fileName === fileName ? resolved?.uri : undefined;
}
