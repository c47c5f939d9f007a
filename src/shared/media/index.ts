export { deleteLocalFile, deleteUnusedLocalFiles, useLocalFileUri } from './local-files';
export { getMediaSource } from './media-source';
export { importImage, pickImage, type LocalImage } from './pick-image';
export { sendLocalFile } from './send-local-file';
export { uploadImage } from './upload';
