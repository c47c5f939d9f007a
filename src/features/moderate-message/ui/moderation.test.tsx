import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';
import { createStaffUser } from '@test/support/staff';

async function openMessageMenu() {
  const { event, organiser, members } = await createTestEvent();
  const body = randomUUID();
  await members[0].api.post(`/chats/${event.chatId}/messages`, {
    id: randomUUID(),
    kind: 'text',
    body,
  });
  await renderApp({ user: organiser, path: `/chats/${event.chatId}` });
  fireEvent(await screen.findByText(body), 'longPress');
  return body;
}

it('reports a message to staff', async () => {
  const messageText = await openMessageMenu();
  await pressButton('Report message');
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));

  await pressButton('Send report');

  await screen.findByText("Thanks. We'll take a look.");
  const { items } = await (await createStaffUser()).api.get('/staff/reports');
  expect(items).toContainEqual(expect.objectContaining({ messageText, reason: 'spam' }));
});

it("hides a blocked person's message", async () => {
  const body = await openMessageMenu();

  await pressButton('Block Jonas');
  await pressButton('Block');

  await screen.findByText('Jonas is blocked');
  await waitFor(() => expect(screen.queryByText(body)).not.toBeOnTheScreen());
  expect(screen.getByText('Message from someone you blocked')).toBeOnTheScreen();
});

it('shows the message again after an unblock from its placeholder', async () => {
  const body = await openMessageMenu();
  await pressButton('Block Jonas');
  await pressButton('Block');

  fireEvent(await screen.findByText('Message from someone you blocked'), 'longPress');
  await pressButton('Unblock Jonas');

  expect(await screen.findByText(body)).toBeOnTheScreen();
});
