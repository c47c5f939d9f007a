export { EventDetailPage } from './ui/EventDetailPage';
