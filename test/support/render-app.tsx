import { act, configure, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Linking } from 'react-native';

import { createApp } from '@/app';
import { startRuntime, stopRuntime } from '@/app/runtime/start-runtime';
import { saveSession } from '@/shared/session';
import { clearUserData, setUserDataOwner } from '@/shared/user-data';

import { createFakeDevice } from '../fakes';

configure({ asyncUtilTimeout: 40_000 });

let currentDevice;

axios.interceptors.request.use((request) => {
  if (currentDevice.network.isOnline) return request;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
});

// Responses and socket events of the real server arrive outside `act`, at any time.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  if (!currentDevice) return;
  await stopRuntime();
  await clearUserData();
});

async function launchApp(App, path) {
  Linking.getInitialURL.mockResolvedValue(path ? `wayfolk:/${path}` : null);
  await startRuntime();
  render(<App />);
  await act(async () => undefined);
}

/**
 * Mounts the whole app with fake device adapters, against the real dev server.
 * Without `user` it starts signed out. `path` is a deep link, such as `/events/<id>`.
 */
export async function renderApp({ user, path, device = createFakeDevice() } = {}) {
  currentDevice = device;
  const App = createApp(device);
  if (user) {
    await setUserDataOwner(user.id);
    await saveSession({
      token: user.token,
      userId: user.id,
      isProfileComplete: user.profileComplete,
    });
  }
  await launchApp(App, path);

  return {
    device,
    setOnline: (isOnline) => act(async () => device.network.setOnline(isOnline)),
    /** Drops the in-memory cache and outbox, and starts again from the phone's storage. */
    async restart(restartPath = path) {
      screen.unmount();
      await stopRuntime();
      await launchApp(App, restartPath);
    },
  };
}
