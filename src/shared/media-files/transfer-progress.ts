import { create } from 'zustand';

const useTransferStore = create<Record<string, number | undefined>>(() => ({}));

/** Publishes the progress of the upload or download of the media `key` while `transfer` runs. */
export async function trackTransfer<Result>(
  key: string,
  transfer: (onProgress: (byteCount: number) => void) => Promise<Result>,
): Promise<Result> {
  let isRunning = true;
  try {
    return await transfer((byteCount) => {
      if (isRunning) useTransferStore.setState({ [key]: byteCount });
    });
  } finally {
    isRunning = false;
    useTransferStore.setState({ [key]: undefined });
  }
}

/** Undefined unless a transfer of the media `key` is in progress. */
export function useTransferredBytes(key: string): number | undefined {
  return useTransferStore((byteCountsByKey) => byteCountsByKey[key]);
}
