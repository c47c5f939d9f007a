export { isVideoMime } from './file-name';
export { importVideo, MAX_VIDEO_BYTES, type LocalVideo } from './import-video';
export { deleteLocalFile, deleteUnusedLocalFiles, useLocalFileUri } from './local-files';
export { fetchMediaFile, moveToCache, useMediaFile } from './media-cache';
export { getMediaSource } from './media-source';
export { importImage, pickAssets, pickImage, type LocalImage } from './pick-image';
export { sendLocalFile } from './send-local-file';
export { useTransferredBytes } from './transfer-progress';
export { uploadFile } from './upload';
