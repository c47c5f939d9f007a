export { EventsTabPage } from './ui/EventsTabPage';
