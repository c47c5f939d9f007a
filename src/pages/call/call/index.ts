export { CallPage } from './ui/CallPage';
