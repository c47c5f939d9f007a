export { SettleUpPage } from './ui/SettleUpPage';
