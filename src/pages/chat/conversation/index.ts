export { ChatPage } from './ui/ChatPage';
