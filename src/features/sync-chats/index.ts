export { startChatSync } from './model/start-chat-sync';
