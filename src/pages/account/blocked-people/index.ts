export { BlockedPeoplePage } from './ui/BlockedPeoplePage';
