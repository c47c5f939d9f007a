import { SosBar, sosOperations, startSosSync } from '@/features/manage-sos';

import { SosOverlay } from '../shell/SosOverlay';
import type { AppModule } from './app-module';

export const sosModule: AppModule = {
  screens: [],
  outboxOperations: sosOperations,
  subscribe: startSosSync,
  TopBar: SosBar,
  Overlay: SosOverlay,
};
