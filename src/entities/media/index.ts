export {
  convertToJpegUri,
  describeAlbumItem,
  formatMegabytes,
  formatVideoTime,
  getMediaLabel,
} from './lib/format-media';
export { invalidateAlbums, startAlbumSync, useAlbum } from './model/album-query';
export { DownloadProgress } from './ui/DownloadProgress';
export { MediaBadge } from './ui/MediaBadge';
export { MediaImage } from './ui/MediaImage';
export { MediaPreview } from './ui/MediaPreview';
export { PlayMark } from './ui/PlayMark';
export { ZoomableView, type SwipeDirection } from './ui/ZoomableView';
