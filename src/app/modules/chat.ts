import type { AppModule } from './app-module';

export const chatModule: AppModule = {
  tab: {
    name: 'ChatsTab',
    path: 'chats',
    getComponent: () => require('@/pages/chat/chats-tab').ChatsTabPage,
  },
  screens: [],
};
