export { RecurrencesPage } from './ui/RecurrencesPage';
