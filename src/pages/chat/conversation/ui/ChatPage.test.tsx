import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import * as Haptics from 'expo-haptics';

import { suspendSocket } from '@/shared/api';
import { outbox } from '@/shared/outbox';
import { createTestUser, pressButton, renderApp, waitForErrorText } from '@test/support';
import { createTestChat } from '@test/support/test-chat';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const failureInterceptorIds = [];

/** Answers the app's matching requests with `status` until `restoreRequests` is called. */
function failRequests(method, urlSuffix, status) {
  const interceptorId = axios.interceptors.request.use((request) => {
    if (request.method !== method || !request.url.endsWith(urlSuffix)) return request;
    const response = { status, data: { code: 'injected_failure' } };
    throw new AxiosError('injected failure', undefined, request, undefined, response);
  });
  failureInterceptorIds.push(interceptorId);
}

function restoreRequests() {
  failureInterceptorIds.splice(0).forEach((id) => axios.interceptors.request.eject(id));
}

afterEach(restoreRequests);

async function sendMessage(body) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(body);
}

function waitForStoredText(storageKeyPart, text) {
  return waitFor(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(storageKeyPart));
    expect(JSON.stringify(await AsyncStorage.multiGet(keys))).toContain(text);
  });
}

describe('reading', () => {
  it('shows the empty state of a new chat', async () => {
    const { mira, path } = await createTestChat({ memberNames: [] });

    await renderApp({ user: mira, path });

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });

  it('shows the history with its sender, system line and dividers', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'Leaving in ten');

    await renderApp({ user: mira, path });

    for (const text of ['Leaving in ten', 'Jonas', 'Jonas joined', 'Today', 'New messages']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shows three consecutive joins as one line', async () => {
    const { mira, path } = await createTestChat({ memberNames: ['Jonas', 'Leo', 'Priya'] });

    await renderApp({ user: mira, path });

    expect(await screen.findByText('Jonas and 2 others joined')).toBeOnTheScreen();
  });

  it('shows a live message and marks it as read', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await renderApp({ user: mira, path });
    await screen.findByText('Jonas joined');

    await postMessage(jonas, 'On my way');

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
    await waitFor(async () => expect(await mira.api.get(path)).toMatchObject({ unreadCount: 0 }));
  });

  it("removes the chat's delivered notifications", async () => {
    const { mira, path } = await createTestChat();

    const { device } = await renderApp({ user: mira, path });

    await waitFor(() => expect(device.notifications.dismissDelivered).toHaveBeenCalledWith(path));
  });

  it('shows "Connecting…" while the phone is online without a socket', async () => {
    const { mira, path } = await createTestChat();
    await renderApp({ user: mira, path });
    await screen.findByText('Mira, Jonas');

    suspendSocket();

    expect(await screen.findByText('Connecting…')).toBeOnTheScreen();
  });

  it('shows the edit and the deletion that it missed while offline', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    const editedMessage = await postMessage(jonas, 'At 8');
    const deletedMessage = await postMessage(jonas, 'Wrong chat');
    const app = await renderApp({ user: mira, path });
    await screen.findByText('Wrong chat');
    await app.setOnline(false);
    await jonas.api.patch(`/messages/${editedMessage.id}`, { body: 'At 9' });
    await jonas.api.delete(`/messages/${deletedMessage.id}`);

    await app.setOnline(true);

    expect(await screen.findByText('At 9')).toBeOnTheScreen();
    expect(screen.getByText('This message was deleted')).toBeOnTheScreen();
  });

  it('pins an SOS that is raised while the chat is open', async () => {
    const { event, mira, jonas, path } = await createTestChat();
    await renderApp({ user: mira, path });
    await screen.findByText('Jonas joined');

    await jonas.api.post(`/events/${event.id}/sos`, {
      id: randomUUID(),
      at: new Date().toISOString(),
    });

    expect(await screen.findByText('Pinned', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens a chat offline that was never opened before', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'The hut code is 4711');
    const app = await renderApp({ user: mira });
    await waitForStoredText('messages', '4711');
    await waitForStoredText('participants', 'Jonas');
    await app.setOnline(false);

    await app.restart(path);

    expect(await screen.findByText('The hut code is 4711')).toBeOnTheScreen();
    expect(screen.getByText('Jonas')).toBeOnTheScreen();
  });

  it('loads the messages on Retry after a server error', async () => {
    const { mira, path } = await createTestChat();
    failRequests('get', '/messages', 500);
    await renderApp({ user: mira, path });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    restoreRequests();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Jonas joined')).toBeOnTheScreen();
  });

  it('shows no composer to a non-participant', async () => {
    const { path } = await createTestChat();

    await renderApp({ user: await createTestUser('Noor'), path });

    await waitForErrorText("This chat isn't available");
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('chat options', () => {
  async function searchChat(query) {
    await pressButton(/^Alps road trip/);
    await pressButton('Search this chat');
    fireEvent.changeText(await screen.findByLabelText('Words or a name'), query);
  }

  it.each([
    ['Mute notifications', true, 'Chat muted'],
    ['Unmute notifications', false, 'Chat unmuted'],
  ])('stores the choice "%s"', async (label, isMuted, toastText) => {
    const { mira, path } = await createTestChat();
    await mira.api.put(`${path}/mute`, { isMuted: !isMuted });
    await renderApp({ user: mira, path });

    await pressButton(/^Alps road trip/);
    fireEvent.press(await screen.findByText(label));

    await screen.findByText(toastText);
    expect(await mira.api.get(path)).toMatchObject({ isMuted });
  });

  it('finds a message before the loaded page, and highlights it on a press', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'The code of the Hütte is 4711');
    await Promise.all(Array.from({ length: 60 }, () => postMessage(mira, 'Thanks')));
    await mira.api.put(`${path}/read-marker`, { sequence: 62 });
    await renderApp({ user: mira, path });
    await screen.findAllByText('Thanks');

    await searchChat('hutte CODE');
    await pressButton(/The code of the Hütte is 4711/);

    expect(await screen.findByTestId('message-highlight')).toBeOnTheScreen();
  });

  it('finds no message of a blocked person', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'Buy my course');
    await mira.api.put(`/me/blocks/${jonas.id}`);
    await renderApp({ user: mira, path });
    await screen.findByText('Message from someone you blocked');

    await searchChat('course');

    expect(await screen.findByText('No messages found')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('stores the message, marks it as sent and clears the composer', async () => {
    const { mira, path, listStoredBodies } = await createTestChat();
    await renderApp({ user: mira, path });

    await sendMessage('Hello');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(await listStoredBodies()).toEqual(['Hello']);
    expect(Haptics.impactAsync).toHaveBeenCalled();
  });

  it('delivers offline messages once each and in order after a restart', async () => {
    const { mira, path, listStoredBodies } = await createTestChat();
    const app = await renderApp({ user: mira, path });
    await waitForStoredText('messages', 'participantJoined');
    await waitForStoredText('/chats', 'Alps road trip');
    await app.setOnline(false);
    for (const body of ['One', 'Two', 'Three']) await sendMessage(body);
    await app.restart();
    expect(await screen.findAllByLabelText('Waiting to send')).toHaveLength(3);

    await app.setOnline(true);

    await waitFor(() => expect(screen.getAllByLabelText('Sent')).toHaveLength(3));
    expect(await listStoredBodies()).toEqual(['One', 'Two', 'Three']);
  });

  it('sends a failed message on "Tap to retry"', async () => {
    const { mira, path } = await createTestChat();
    await renderApp({ user: mira, path });
    failRequests('post', '/messages', 500);
    await sendMessage('Hello');
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) await outbox.flush();
    const retryButton = await screen.findByRole('button', { name: 'Tap to retry' });
    restoreRequests();

    fireEvent.press(retryButton);

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('moves a rejected message back to the composer on Edit', async () => {
    const { mira, path } = await createTestChat();
    await renderApp({ user: mira, path });
    failRequests('post', '/messages', 422);
    await sendMessage('Hello');

    await pressButton('Edit');

    await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it("keeps a removed sender's message with its reason until it is discarded", async () => {
    const { event, mira, jonas, path } = await createTestChat();
    const app = await renderApp({ user: jonas, path });
    await screen.findByText('You joined');
    await app.setOnline(false);
    await sendMessage('Wait for me');
    await mira.api.delete(`/events/${event.id}/participants/${jonas.id}`);
    await app.setOnline(true);
    await screen.findByText("This chat isn't available");
    await screen.findByText("Not sent. You're no longer in this chat.");

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await pressButton('Discard message');

    await waitFor(() => expect(screen.queryByText('Wait for me')).not.toBeOnTheScreen());
  });

  it('reports a rejected reaction until it is discarded', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'At 8');
    await renderApp({ user: mira, path });
    failRequests('put', '/reaction', 422);
    fireEvent(await screen.findByText('At 8'), 'longPress');
    fireEvent.press(await screen.findByLabelText('Love'));
    const banner = await screen.findByText(/^Your reaction wasn't saved/);

    await pressButton('Discard');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });

  it('names the limit and keeps a text that is too long', async () => {
    const { mira, path } = await createTestChat();
    await renderApp({ user: mira, path });

    fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(4002));

    expect(
      screen.getByText('A message can have 4,000 characters. Remove 2 characters.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
