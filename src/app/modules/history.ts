import {
  getGetImportedRouteQueryKey,
  invalidateQueries,
  subscribeToEventUpdates,
} from '@/shared/api';

import type { AppModule } from './app-module';

export const historyModule: AppModule = {
  screens: [
    {
      name: 'Replay',
      path: 'events/:eventId/replay',
      getComponent: () => require('@/pages/history/replay').ReplayPage,
    },
    {
      name: 'TripSummary',
      path: 'events/:eventId/summary',
      getComponent: () => require('@/pages/history/summary').TripSummaryPage,
    },
  ],
  subscribe: () =>
    subscribeToEventUpdates('event', (eventId) =>
      invalidateQueries(getGetImportedRouteQueryKey(eventId)),
    ),
};
