export { TripSummaryPage } from './ui/TripSummaryPage';
