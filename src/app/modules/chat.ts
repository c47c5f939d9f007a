import { readMarkerOperation, useUnreadCount } from '@/entities/message';
import {
  changeMessageOperation,
  sendMessageOperation,
  withdrawMessageOperation,
} from '@/features/send-message';

import { startChatSync } from '../sync/start-chat-sync';
import type { AppModule } from './app-module';

export const chatModule: AppModule = {
  tab: {
    name: 'ChatsTab',
    path: 'chats',
    getComponent: () => require('@/pages/chat/chats-tab').ChatsTabPage,
    useBadgeCount: useUnreadCount,
  },
  screens: [
    {
      name: 'Chat',
      path: 'chats/:chatId',
      getComponent: () => require('@/pages/chat/conversation').ChatPage,
    },
  ],
  outboxOperations: [
    sendMessageOperation,
    changeMessageOperation,
    withdrawMessageOperation,
    readMarkerOperation,
  ],
  subscribe: startChatSync,
};
