import type { ComponentType, Ref } from 'react';

export type MediaPickerSource = 'library' | 'camera';

export interface MediaPickerOptions {
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
  /** The default is images. Android's camera opens for one type only. */
  mediaTypes?: ('images' | 'videos')[];
  /** The default is 1. */
  selectionLimit?: number;
}

export interface PickedVideo {
  mime: 'video/mp4' | 'video/quicktime';
  durationMs: number;
  bytes: number;
}

/** A temporary copy of what the user picked. */
export interface PickedAsset {
  uri: string;
  /** Absent for a photo. */
  video?: PickedVideo;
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

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface VideoFrame {
  /** An upright JPEG. */
  base64: string;
  width: number;
  height: number;
}

export interface VideoEditor {
  extractFrame(uri: string, timeMs: number, options: JpegOptions): Promise<VideoFrame>;
  /** Writes `range` to a temporary MP4 file, and resolves to its URI. */
  trimVideo(uri: string, range: TimeRange): Promise<string>;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoPlayerHandle {
  seekTo(timeMs: number): void;
}

/** The player fills its parent. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  source: MediaSource;
  isPlaying: boolean;
  hasControls?: boolean;
  onTimeUpdate?(timeMs: number): void;
  onEnd?(): void;
  onError?(): void;
}

export interface FileUploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** On iOS the transfer then outlives a suspension, and waits for a connection without a timeout. */
  continuesInBackground?: boolean;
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

export interface FileDownloadRequest extends MediaSource {
  signal?: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Copies of files that the server has. Any of them can disappear at any time. */
export interface MediaCache {
  /** Resolves to null if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Resolves to the file's new URI. */
  moveFile(sourceUri: string, fileName: string): Promise<string>;
  /** Resolves to the file's URI. A failed download leaves no file. */
  downloadFile(fileName: string, request: FileDownloadRequest): Promise<string>;
  deleteAllFiles(): Promise<void>;
}

/** Write access to the phone's photo library. */
export interface MediaLibrary {
  requestPermission(): Promise<boolean>;
  saveFile(uri: string): Promise<void>;
}

export interface MediaAdapters {
  mediaPicker: MediaPicker;
  mediaEncoder: MediaEncoder;
  videoEditor: VideoEditor;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  localFiles: LocalFiles;
  mediaCache: MediaCache;
  mediaLibrary: MediaLibrary;
}
