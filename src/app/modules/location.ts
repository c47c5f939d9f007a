import {
  pingOperation,
  SharingBar,
  sharingOperation,
  startLocationSync,
} from '@/features/share-location';

import { LiveTripSync } from '../sync/LiveTripSync';
import type { AppModule } from './app-module';

export const locationModule: AppModule = {
  screens: [
    {
      name: 'LiveMap',
      path: 'events/:eventId/map',
      getComponent: () => require('@/pages/location/live-map').LiveMapPage,
    },
  ],
  outboxOperations: [sharingOperation, pingOperation],
  subscribe: startLocationSync,
  TopBar: SharingBar,
  Overlay: LiveTripSync,
};
