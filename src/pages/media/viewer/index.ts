export { MediaViewerPage } from './ui/MediaViewerPage';
