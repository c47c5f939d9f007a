export { SpendingPage } from './ui/SpendingPage';
