import type { CoreAdapters } from '@/shared/device';

import { chooseFiles, downloadUrl } from './browser-files';

const SECURE_KEY_PREFIX = 'device:secure:';
const DEFAULT_API_URL = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

export const previewCoreAdapters: CoreAdapters = {
  // The browser tests set this key to the address of their temporary server.
  apiUrl: localStorage.getItem('device:apiUrl') ?? DEFAULT_API_URL,
  secureStore: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  network: {
    subscribe(listener) {
      const abortController = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: abortController.signal });
      window.addEventListener('offline', reportState, { signal: abortController.signal });
      reportState();
      return () => abortController.abort();
    },
  },
  clipboard: {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  },
  sharing: {
    shareText: (text) => navigator.clipboard.writeText(text),
    async shareTextFile({ fileName, mimeType, content }) {
      downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName);
    },
    shareLocalFile: async (uri) => downloadUrl(uri, 'wayfolk'),
  },
  documentPicker: {
    async pickDocument() {
      const [file] = await chooseFiles('');
      if (!file) return null;
      return {
        fileName: file.name,
        byteCount: file.size,
        readBytes: () => file.arrayBuffer(),
        readText: () => file.text(),
      };
    },
  },
  openSettings: async () => window.alert("Change the permission in the browser's site settings."),
};
