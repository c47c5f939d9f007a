export { MediaReviewPage } from './ui/MediaReviewPage';
