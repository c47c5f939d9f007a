export { EventFormPage } from './ui/EventFormPage';
