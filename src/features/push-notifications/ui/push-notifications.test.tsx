import { createFakeDevice, createTestEvent, pressButton, renderApp } from '@test/support';
import { buildEventInput } from '@test/support/event-input';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { removeSession } from '@/shared/session';

const ATTACH_BUTTON_LABEL = 'Add to chat';

let user;
let chatPath;
let device;
beforeAll(async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  user = organiser;
  chatPath = `/chats/${event.chatId}`;
});
beforeEach(() => {
  device = createFakeDevice();
});

it('asks for permission in a chat, and then registers the token', async () => {
  const sendRequest = jest.spyOn(axios, 'request');
  device.notifications.permission = 'undetermined';
  await renderApp({ user, path: chatPath, device });

  await pressButton('Turn on notifications');

  const expectedRequest = { url: '/me/push-token', data: await device.notifications.getToken() };
  await waitFor(() =>
    expect(sendRequest).toHaveBeenCalledWith(expect.objectContaining(expectedRequest)),
  );
});

it('opens the chat of the notification that launched the app', async () => {
  device.notifications.tapNotification(chatPath);

  await renderApp({ user, device });

  expect(await screen.findByLabelText(ATTACH_BUTTON_LABEL)).toBeOnTheScreen();
});

it("opens a tapped chat, and then hides that chat's notifications only", async () => {
  await renderApp({ user, device });

  act(() => device.notifications.tapNotification(chatPath));

  await screen.findByLabelText(ATTACH_BUTTON_LABEL);
  const [shouldShow] = device.notifications.setForegroundFilter.mock.lastCall;
  expect([shouldShow(chatPath), shouldShow('/chats/other')]).toEqual([false, true]);
});

it("keeps an unfinished poll while a tapped notification's chat is open", async () => {
  const otherEvent = await user.api.post('/events', buildEventInput({ title: 'Flat 4' }));
  await renderApp({ user, path: chatPath, device });
  await pressButton(ATTACH_BUTTON_LABEL);
  await pressButton('Poll');
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Which hut?');

  act(() => device.notifications.tapNotification(`/chats/${otherEvent.chatId}`));
  await screen.findByText('Flat 4');
  await pressButton('Back');
  await pressButton(ATTACH_BUTTON_LABEL);
  await pressButton('Poll');

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Which hut?');
});

it('revokes the token when the session ends', async () => {
  await renderApp({ user, device });
  await screen.findByText('Alps road trip');

  await act(removeSession);

  expect(device.notifications.revokeToken).toHaveBeenCalledTimes(1);
});
