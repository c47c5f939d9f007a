import { createContext } from 'react';

import type { MapInsets } from '../lib/camera';

export const MapInsetsContext = createContext<MapInsets>({ top: 0, bottom: 0 });
