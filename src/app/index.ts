import './styles/global.css';

import type { ComponentType } from 'react';

import { registerDevice, type DeviceAdapters } from '@/shared/device';

import { AppRoot } from './shell/AppRoot';

/** Returns the root component of an app that reaches the device through `adapters`. */
export function createApp(adapters: DeviceAdapters): ComponentType {
  registerDevice(adapters);
  return AppRoot;
}
