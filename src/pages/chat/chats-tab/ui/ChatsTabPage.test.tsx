import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { outbox } from '@/shared/outbox';
import { createTestUser, joinTestEvent, pressButton, renderApp } from '@test/support';
import { createTestChat } from '@test/support/test-chat';

/** Opens the tab as Mira, who has one unread message, and returns that chat's row. */
async function openTabWithUnreadChat() {
  const chat = await createTestChat();
  const message = await chat.postMessage(chat.jonas, 'On my way');
  await renderApp({ user: chat.mira, path: '/chats' });
  return { ...chat, message, row: await screen.findByLabelText(/1 unread message/) };
}

const findReadRow = () => screen.findByLabelText(/^Alps road trip, Jonas: On my way/);

describe('Chats tab', () => {
  it('offers to create an event when there are no chats', async () => {
    await renderApp({ user: await createTestUser('Noor'), path: '/chats' });

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('updates the preview, the unread count and the tab badge on a new message', async () => {
    const { mira, jonas, postMessage } = await createTestChat();
    await renderApp({ user: mira, path: '/chats' });
    await screen.findByText('Jonas joined');

    await postMessage(jonas, 'On my way');

    expect(await screen.findByLabelText(/1 unread message, Jonas: On my way/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Chats.*1/ })).toBeOnTheScreen();
  });

  it('lists the chat of an event that the user joins', async () => {
    const { event, mira } = await createTestChat();
    const noor = await createTestUser('Noor');
    await renderApp({ user: noor, path: '/chats' });
    await screen.findByText('No chats yet');

    await joinTestEvent(event, mira, noor);

    expect(await screen.findByText('You joined')).toBeOnTheScreen();
  });

  it('clears the unread count after the chat is read', async () => {
    const { row } = await openTabWithUnreadChat();

    fireEvent.press(row);
    await screen.findByText('On my way');
    await pressButton('Back');

    expect(await findReadRow()).toBeOnTheScreen();
  });

  it('clears the unread count after the chat is read on another phone', async () => {
    const { mira, path, message } = await openTabWithUnreadChat();

    await mira.api.put(`${path}/read-marker`, { sequence: message.sequence });

    expect(await findReadRow()).toBeOnTheScreen();
  });

  it('marks a chat as read from its menu', async () => {
    const { mira, path, row } = await openTabWithUnreadChat();

    fireEvent(row, 'longPress');
    await pressButton('Mark as read');
    await findReadRow();
    await outbox.flush();

    expect(await mira.api.get(path)).toMatchObject({ unreadCount: 0 });
  });

  it('leaves a chat that is muted from its menu out of the tab badge', async () => {
    const { row } = await openTabWithUnreadChat();

    fireEvent(row, 'longPress');
    await pressButton(/^Mute notifications/);

    await screen.findByLabelText(/^Alps road trip, Muted, 1 unread message/);
    await waitFor(() =>
      expect(screen.queryByRole('tab', { name: /Chats.*1/ })).not.toBeOnTheScreen(),
    );
  });

  it('previews the text that was left in the composer', async () => {
    const { row } = await openTabWithUnreadChat();
    fireEvent.press(row);

    fireEvent.changeText(await screen.findByLabelText('Message'), 'Who has the');
    await pressButton('Back');

    expect(await screen.findByText('Draft: Who has the')).toBeOnTheScreen();
  });

  it('leads to a message that was rejected in a chat that is no longer listed', async () => {
    const { event, mira, jonas } = await createTestChat();
    const app = await renderApp({ user: jonas, path: '/chats' });
    fireEvent.press(await screen.findByText('Alps road trip'));
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Wait for me');
    await app.setOnline(false);
    await pressButton('Send');
    await pressButton('Back');
    await mira.api.delete(`/events/${event.id}/participants/${jonas.id}`);
    await app.setOnline(true);

    await pressButton('Review');

    expect(await screen.findByText("Not sent. You're no longer in this chat.")).toBeOnTheScreen();
  });
});
