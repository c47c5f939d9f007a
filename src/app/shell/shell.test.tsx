import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { navigationRef } from '@/shared/navigation';
import { Text } from '@/shared/ui';
import { createFakeDevice, createTestUser, renderApp } from '@test/support';
import { renderComponent } from '@test/support/render-component';

import { createApp } from '..';
import { stopRuntime } from '../runtime/start-runtime';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

afterEach(stopRuntime);

it('hides the splash screen only when the first screen is ready', async () => {
  const App = createApp(createFakeDevice());

  render(<App />);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

describe('after a failure', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  it('starts the runtime again on Retry', async () => {
    const device = createFakeDevice();
    jest
      .spyOn(device.secureStore, 'getItem')
      .mockRejectedValueOnce(new Error('keychain is locked'));
    const App = createApp(device);
    render(<App />);
    await screen.findByText("Wayfolk couldn't start");

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('SignIn'));
  });

  it('mounts the children of the error boundary again on Retry', () => {
    const Page = jest.fn(() => {
      throw new Error('render failed');
    });
    renderComponent(
      <ErrorBoundary>
        <Page />
      </ErrorBoundary>,
    );
    Page.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

it('selects the pressed tab', async () => {
  await renderApp({ user: await createTestUser('Mira') });

  fireEvent.press(await screen.findByRole('tab', { name: 'Chats' }));

  expect(await screen.findByRole('tab', { name: 'Chats', selected: true })).toBeOnTheScreen();
});
