import { render } from '@testing-library/react-native';

import { AppProviders } from '@/app/shell/AppProviders';
import { registerDevice } from '@/shared/device';

import { createFakeDevice } from '../fakes';

/** Mounts `element` with the app's providers and a fake device, without navigation or a session. */
export function renderComponent(element, device = createFakeDevice()) {
  registerDevice(device);
  render(element, { wrapper: AppProviders });
}
