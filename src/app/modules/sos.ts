import { SosBar, sosOperations, SosOverlay, startSosSync } from '@/features/manage-sos';

import type { AppModule } from './app-module';

export const sosModule: AppModule = {
  screens: [],
  outboxOperations: sosOperations,
  subscribe: startSosSync,
  TopBar: SosBar,
  Overlay: SosOverlay,
};
