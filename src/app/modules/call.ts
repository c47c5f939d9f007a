import { ReturnBar, startCallSync } from '@/features/group-call';

import type { AppModule } from './app-module';

export const callModule: AppModule = {
  screens: [
    {
      name: 'Call',
      path: 'events/:eventId/call',
      getComponent: () => require('@/pages/call/call').CallPage,
    },
  ],
  subscribe: startCallSync,
  TopBar: ReturnBar,
};
