export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareLocalFile(uri: string, mimeType: string): Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<ArrayBuffer>;
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface CoreAdapters {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  secureStore: SecureStore;
  network: Network;
  clipboard: Clipboard;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
