import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { outbox } from '@/shared/outbox';
import { pressButton, renderApp } from '@test/support';
import { createTestChat } from '@test/support/test-chat';

/** Opens the chat as Jonas, who is a member, and long-presses its only message. */
async function openMenu(senderName) {
  const chat = await createTestChat();
  await chat.postMessage(chat[senderName], 'At 8');
  const app = await renderApp({ user: chat.jonas, path: chat.path });
  fireEvent(await screen.findByText('At 8'), 'longPress');

  const waitForStoredFields = (fields) =>
    waitFor(async () => expect(await chat.listStoredMessages()).toMatchObject([fields]));
  return { ...chat, app, waitForStoredFields };
}

describe('message menu', () => {
  it("offers a member Copy, but neither Edit nor Delete, on another person's message", async () => {
    const { app } = await openMenu('mira');
    expect(screen.queryByText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();

    await pressButton('Copy');

    expect(await app.device.clipboard.readText()).toBe('At 8');
  });

  it('adds a reaction', async () => {
    const { jonas, waitForStoredFields } = await openMenu('mira');

    fireEvent.press(screen.getByLabelText('Love'));

    expect(await screen.findByLabelText('Love 1')).toBeOnTheScreen();
    await waitForStoredFields({ reactions: [{ userId: jonas.id, type: 'love' }] });
  });

  it('edits the message', async () => {
    const { waitForStoredFields } = await openMenu('jonas');

    await pressButton('Edit');
    fireEvent.changeText(await screen.findByDisplayValue('At 8'), 'At 9');
    await pressButton('Save');

    expect(await screen.findByText(/^Edited/)).toBeOnTheScreen();
    await waitForStoredFields({ body: 'At 9' });
  });

  it('deletes the message after a confirmation', async () => {
    const { waitForStoredFields } = await openMenu('jonas');

    await pressButton('Delete');
    await pressButton('Delete for everyone');

    expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
    await waitForStoredFields({ deletedAt: expect.any(String) });
  });

  it('starts a side chat offline, and counts its reply on the message', async () => {
    const { app, waitForStoredFields } = await openMenu('mira');
    await app.setOnline(false);

    await pressButton('Reply in a side chat');
    await screen.findByText('Start a side chat');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Too early');
    await pressButton('Send');
    await pressButton('Back');
    await app.setOnline(true);

    await waitForStoredFields({ replyCount: 1 });
    expect(await screen.findByText('1 reply')).toBeOnTheScreen();
  });
});

describe('discarding an unsent message', () => {
  async function openConfirmation() {
    const chat = await createTestChat();
    const app = await renderApp({ user: chat.jonas, path: chat.path });
    await screen.findByText(/joined/);
    await app.setOnline(false);
    fireEvent.changeText(screen.getByLabelText('Message'), 'Wrong chat');
    await pressButton('Send');
    fireEvent(await screen.findByText('Wrong chat'), 'longPress');
    await pressButton('Delete');
    return { ...chat, app };
  }

  it('sends nothing and leaves no entry', async () => {
    const { app, listStoredMessages } = await openConfirmation();

    await pressButton('Discard message');
    await waitFor(() => expect(screen.queryByText('Wrong chat')).not.toBeOnTheScreen());
    await app.setOnline(true);
    await outbox.flush();

    expect(await listStoredMessages()).toEqual([]);
    expect(outbox.state.getState().entries).toEqual([]);
  });

  it('deletes the message if it has reached the server meanwhile', async () => {
    const { app, listStoredMessages } = await openConfirmation();
    await app.setOnline(true);
    await outbox.flush();

    await pressButton('Discard message');

    expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
    expect(await listStoredMessages()).toMatchObject([{ body: '' }]);
  });
});

describe('a link in a message', () => {
  it('opens on a press', async () => {
    const { mira, jonas, path, postMessage } = await createTestChat();
    await postMessage(jonas, 'See example.com/menu');
    Linking.openURL.mockResolvedValue(true);
    await renderApp({ user: mira, path });

    fireEvent.press(await screen.findByText('example.com/menu'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/menu');
  });
});
