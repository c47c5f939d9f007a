import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, joinTestEvent, renderApp } from '@test/support';

function postMessage(user, event, body) {
  return user.api.post(`/chats/${event.chatId}/messages`, { id: randomUUID(), kind: 'text', body });
}

describe('Chats tab', () => {
  it('offers to create an event when there are no chats', async () => {
    await renderApp({ user: await createTestUser('Noor'), path: '/chats' });

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('updates the preview, the unread count and the tab badge on a new message', async () => {
    const { event, organiser, members } = await createTestEvent();
    await renderApp({ user: organiser, path: '/chats' });
    await screen.findByText('Jonas joined');

    await postMessage(members[0], event, 'On my way');

    expect(await screen.findByLabelText(/1 unread message, Jonas: On my way/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Chats.*1/ })).toBeOnTheScreen();
  });

  it('lists the chat of an event that the user joins', async () => {
    const { event, organiser } = await createTestEvent();
    const noor = await createTestUser('Noor');
    await renderApp({ user: noor, path: '/chats' });
    await screen.findByText('No chats yet');

    await joinTestEvent(event, organiser, noor);

    expect(await screen.findByText('You joined')).toBeOnTheScreen();
  });

  it('clears the unread count after the chat is read', async () => {
    const { event, organiser, members } = await createTestEvent();
    await postMessage(members[0], event, 'On my way');
    await renderApp({ user: organiser, path: '/chats' });

    fireEvent.press(await screen.findByLabelText(/1 unread message/));
    await screen.findByText('On my way');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByLabelText(/^Alps road trip, Jonas: On my way/)).toBeOnTheScreen();
  });

  it('previews the text that was left in the composer', async () => {
    const { organiser } = await createTestEvent();
    await renderApp({ user: organiser, path: '/chats' });
    fireEvent.press(await screen.findByText('Alps road trip'));

    fireEvent.changeText(await screen.findByLabelText('Message'), 'Who has the');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Draft: Who has the')).toBeOnTheScreen();
  });
});
