export type MediaPickerSource = 'library' | 'camera';

export interface MediaPickerOptions {
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
}

/** A temporary copy of what the user picked. */
export interface PickedAsset {
  uri: string;
}

export interface MediaPicker {
  /** The library needs no permission, because the system's picker shares only the selection. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to an empty list if the user cancels. */
  pickAssets(source: MediaPickerSource, options: MediaPickerOptions): Promise<PickedAsset[]>;
}

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface MediaEncoder {
  /** Writes an upright JPEG without metadata, scaled down to `maxEdgePx` if it is larger. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<EncodedImage>;
}

export interface FileUploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(sentBytes: number): void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

/**
 * Files that outlive a restart. They are addressed by name, because iOS changes the URI of the
 * app's directories at each update.
 */
export interface LocalFiles {
  /** Moves a temporary file into this storage, and resolves to its size in bytes. */
  importFile(temporaryUri: string, fileName: string): Promise<number>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Streams the file as the request body. Rejects if no response arrives, or on abort. */
  uploadFile(fileName: string, request: FileUploadRequest): Promise<FileUploadResponse>;
}

export interface MediaAdapters {
  mediaPicker: MediaPicker;
  mediaEncoder: MediaEncoder;
  localFiles: LocalFiles;
}
