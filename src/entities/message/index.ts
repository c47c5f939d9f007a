export { describeMessage } from './lib/describe-message';
export { describeSystemMessage } from './lib/describe-system-message';
export {
  receiveChatUpdate,
  scheduleChatListRefetch,
  subscribeToChatList,
} from './model/chat-list-cache';
export { countsAsUnread } from './model/chat-list-updates';
export { useChat, useChats, useUnreadCount } from './model/chat-queries';
export {
  loadOlderMessages,
  receiveMessage,
  retainMessageCaches,
  syncMessages,
  useMessages,
} from './model/message-query';
export { readMarkerOperation } from './model/read-marker';
