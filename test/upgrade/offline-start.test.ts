import './persisted-stores';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePromptStore } from '@/features/push-notifications/model/prompt-store';

import { pressButton, renderApp } from '../support';
import { buildPath, CACHED_SCREENS } from './cached-screens';
import { RELEASES, restorePhone } from './released-phone';

const CHAT_PATH = '/chats/:chatId';
const EXPENSES_PATH = '/events/:eventId/expenses';

describe.each(RELEASES)('offline start from the storage of release %s', (release) => {
  const phone = require(`./releases/${release}/signed-in-phone.json`);
  const signedOutPhone = require(`./releases/${release}/signed-out-phone.json`);

  async function openScreen(pathPattern) {
    return renderApp({ device: await restorePhone(phone), path: buildPath(pathPattern, phone) });
  }

  it.each(CACHED_SCREENS)('shows the cached data at $path', async ({ path, text }) => {
    await openScreen(path);

    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  });

  it('shows the cached balances', async () => {
    await openScreen(EXPENSES_PATH);

    expect(await screen.findByText('+€60.00')).toBeOnTheScreen();
    expect(screen.getByText('−€60.00')).toBeOnTheScreen();
  });

  it.each([
    ['message', 'No signal up here'],
    ['edit', 'We leave at 9'],
    ['deletion', 'This message was deleted'],
    ['video', 'The view'],
    ['upload cancellation', 'Upload cancelled'],
    ['photo that is out of retries', 'Tap to retry'],
  ])('shows the unsent %s in the chat', async (_, text) => {
    await openScreen(CHAT_PATH);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['vote', 'Pizza, 1 vote'],
    ['tick', 'Tent, ticked by Mira'],
    ['reaction', 'Love 1'],
  ])('shows the unsent %s on its message', async (_, label) => {
    await openScreen(CHAT_PATH);

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('lists the expenses with their unsent changes', async () => {
    await openScreen(EXPENSES_PATH);

    expect(await screen.findByRole('button', { name: /Dinner/ })).toHaveTextContent(/€30\.00/);
    expect(screen.getByRole('button', { name: /Groceries/ })).toHaveTextContent(/€60\.00/);
    expect(screen.queryByText('Parking')).not.toBeOnTheScreen();
  });

  it('shows the reason of a rejected change', async () => {
    await openScreen(EXPENSES_PATH);

    expect(await screen.findByText(/deleted before your change arrived/)).toBeOnTheScreen();
  });

  it.each([
    ['SOS', 'SOS · Not sent yet'],
    ['answer to an SOS', 'Your answer isn’t sent yet'],
  ])('shows the unsent %s', async (_, text) => {
    await openScreen('/');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('resumes location sharing', async () => {
    const { device } = await openScreen('/');

    await waitFor(() => expect(device.location.request).toMatchObject({ intervalMs: 15_000 }));
  });

  it('restores the draft', async () => {
    await openScreen(CHAT_PATH);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('offers the last exchange rate', async () => {
    await openScreen('/events/:eventId/expense-form');

    await pressButton('Currency, EUR');
    fireEvent.press(await screen.findByRole('radio', { name: /JPY/ }));

    expect(await screen.findByLabelText('1 JPY in EUR')).toHaveDisplayValue('0.0062');
  });

  it('remembers that the notification prompt was answered', async () => {
    await restorePhone(phone);

    expect(usePromptStore.getState().isAnswered).toBe(true);
  });

  it('keeps an invite that was opened before sign-in', async () => {
    await renderApp({ device: await restorePhone(signedOutPhone) });

    expect(await screen.findByText(/to open your invite/)).toBeOnTheScreen();
  });

  it('corrects a clock that was 10 minutes slow', async () => {
    await restorePhone(signedOutPhone);
    let clock;
    // The module reads the stored offset only once.
    jest.isolateModules(() => (clock = require('@/entities/location/model/server-clock')));

    await clock.loadClockOffset();

    expect(clock.getServerTimeMs(0) / 60_000).toBeCloseTo(10, 1);
  });
});
