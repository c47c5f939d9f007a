export {
  convertToJpegUri,
  formatMegabytes,
  formatVideoTime,
  getMediaLabel,
} from './lib/format-media';
export { startAlbumSync, useAlbum } from './model/album-query';
export { DownloadProgress } from './ui/DownloadProgress';
export { MediaBadge } from './ui/MediaBadge';
export { MediaImage } from './ui/MediaImage';
export { MediaPreview } from './ui/MediaPreview';
export { PlayMark } from './ui/PlayMark';
export { ZoomableView } from './ui/ZoomableView';
