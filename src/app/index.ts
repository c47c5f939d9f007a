import './styles/global.css';

import type { ComponentType } from 'react';

import { registerDevice, type DeviceAdapters } from '@/shared/device';

import { runLocationTask } from './runtime/location-task';
import { AppRoot } from './shell/AppRoot';

/** Returns the root component of an app that reaches the device through `adapters`. */
export function createApp(adapters: DeviceAdapters): ComponentType {
  registerDevice(adapters);
  // The entry point calls createApp at module scope, where a background task must be defined.
  adapters.location.setPositionHandler(runLocationTask);
  return AppRoot;
}
