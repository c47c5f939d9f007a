export { ProfileTabPage } from './ui/ProfileTabPage';
