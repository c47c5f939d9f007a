export { GroupDetailPage } from './ui/GroupDetailPage';
