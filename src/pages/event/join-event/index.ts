export { JoinEventPage } from './ui/JoinEventPage';
