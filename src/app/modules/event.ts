import type { AppModule } from './app-module';

export const eventModule: AppModule = {
  tab: {
    name: 'EventsTab',
    path: '',
    getComponent: () => require('@/pages/event/events-tab').EventsTabPage,
  },
  screens: [],
};
