export { describeMessage } from './lib/describe-message';
export { describeSystemMessage } from './lib/describe-system-message';
export { subscribeToChatList } from './model/chat-list-cache';
export { useChat, useChats, useUnreadCount } from './model/chat-queries';
export {
  loadOlderMessages,
  receiveMessage,
  retainMessageCaches,
  syncMessages,
  useMessages,
} from './model/message-query';
export { enqueueReadMarker, readMarkerOperation } from './model/read-marker';
