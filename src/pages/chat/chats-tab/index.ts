export { ChatsTabPage } from './ui/ChatsTabPage';
