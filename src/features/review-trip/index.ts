export { TripHistoryButtons } from './ui/TripHistoryButtons';
