export { ReplayPage } from './ui/ReplayPage';
