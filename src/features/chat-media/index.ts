export { useIsMediaCancelled, useMediaEntries } from './model/media-entries';
export { cancelMediaOperation, sendMediaMessage, sendMediaOperation } from './model/send-media';
export { useMediaActions } from './model/use-media-actions';
export { AlbumButton } from './ui/AlbumButton';
export { MediaMessage } from './ui/MediaMessage';
