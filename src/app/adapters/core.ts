import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type {
  Clipboard,
  CoreAdapters,
  DocumentPicker,
  Network,
  SecureStore,
  Sharing,
} from '@/shared/device';

import { getApiUrl } from './api-url';
import { ensureCacheDirectory } from './media/media-cache';

// The background location task reads the session while the phone is locked.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};
const RESERVED_FILE_NAME_CHARACTERS = /[/\\?%*:|"<>#[\]{}^`]/g;

const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const network: Network = {
  subscribe(listener) {
    // NetInfo's reachability check would send requests to a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};

const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async (text) => NativeClipboard.setString(text),
};

const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareTextFile({ fileName, mimeType, content }) {
    // Sign-out deletes this directory, and with it the exported tracks and ledgers.
    const file = new File(
      ensureCacheDirectory(),
      fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'),
    );
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareLocalFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

const documentPicker: DocumentPicker = {
  async pickDocument() {
    // File providers report CSV and GPX files under many MIME types, so none is filtered out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: file.size,
      readBytes: () => file.arrayBuffer(),
      readText: () => file.text(),
    };
  },
};

export const nativeCoreAdapters: CoreAdapters = {
  apiUrl: getApiUrl(),
  secureStore,
  network,
  clipboard,
  sharing,
  documentPicker,
  openSettings: () => Linking.openSettings(),
};
