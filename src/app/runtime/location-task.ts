import { trackPositions } from '@/features/share-location';
import type { DevicePosition } from '@/shared/device';

import { startRuntime } from './start-runtime';

/** Receives location updates, also in a process that the system started without the UI. */
export async function runLocationTask(positions: DevicePosition[]): Promise<void> {
  await startRuntime();
  await trackPositions(positions);
}
