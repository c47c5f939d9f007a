import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/support';
import { createTestChat } from '@test/support/test-chat';

const POLL = {
  question: 'Lunch?',
  options: [
    { id: 'a', text: 'Pizza' },
    { id: 'b', text: 'Sushi' },
  ],
  multi: false,
};

async function openChat() {
  const chat = await createTestChat();
  const app = await renderApp({ user: chat.mira, path: chat.path });
  await screen.findByText('Jonas joined');
  return { ...chat, app };
}

function waitForStoredMessage(chat, expectedFields) {
  return waitFor(async () =>
    expect(await chat.listStoredMessages()).toMatchObject([expectedFields]),
  );
}

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

describe('pasting', () => {
  it('acceptance 8: sends three pasted lines as a poll with two options', async () => {
    const chat = await openChat();
    await chat.app.device.clipboard.writeText('Lunch?\nPizza\nSushi');

    await pressButton('Paste');
    await screen.findByText('Send this as a poll?');
    await pressButton('Send');

    const options = [{ text: 'Pizza' }, { text: 'Sushi' }];
    await waitForStoredMessage(chat, { kind: 'poll', payload: { question: 'Lunch?', options } });
  });

  it('leaves a pasted checklist in the field on "Keep as text"', async () => {
    await openChat();
    await typeText('Message', '- [ ] Tent\n- [ ] Stove');

    await pressButton('Keep as text');

    expect(screen.getByLabelText('Message').props.value).toBe('- [ ] Tent\n- [ ] Stove');
  });
});

describe('polls and checklists', () => {
  it('asks for a second option, and then sends the poll', async () => {
    const chat = await openChat();
    await pressButton('Add to chat');
    await pressButton('Poll');
    await typeText('Question', 'Lunch?');
    await typeText('Option 2', 'Pizza');
    await pressButton('Send poll');
    await screen.findByText('Add at least two options.');

    await typeText('Option 3', 'Sushi');
    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Send poll');

    await waitForStoredMessage(chat, {
      payload: { options: [{ text: 'Pizza' }, { text: 'Sushi' }], multi: true },
    });
  });

  it('shows an offline vote at once, and combines it with a missed vote', async () => {
    const { app, jonas, postMessage } = await openChat();
    const poll = await postMessage(jonas, '', { kind: 'poll', payload: POLL });
    await screen.findByText('Lunch?');
    await app.setOnline(false);
    await jonas.api.put(`/messages/${poll.id}/vote`, { optionIds: ['a'] });

    fireEvent.press(screen.getByLabelText('Pizza, 0 votes'));
    expect(await screen.findByLabelText('Pizza, 1 vote')).toBeChecked();
    await app.setOnline(true);

    await waitFor(() => expect(screen.queryByLabelText('Waiting to send')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Pizza, 2 votes')).toBeChecked();
  });

  it('names the voters of each option', async () => {
    const { jonas, postMessage } = await openChat();
    const poll = await postMessage(jonas, '', { kind: 'poll', payload: POLL });
    await jonas.api.put(`/messages/${poll.id}/vote`, { optionIds: ['a'] });

    await pressButton('See who voted');

    expect(within(await screen.findByLabelText('Lunch?')).getByText('Jonas')).toBeOnTheScreen();
  });

  it('shows the items after the eighth on request', async () => {
    const { jonas, postMessage } = await openChat();
    const items = Array.from({ length: 9 }, (_, index) => ({
      id: `${index}`,
      text: `Item ${index + 1}`,
    }));
    await postMessage(jonas, '', { kind: 'checklist', payload: { items } });

    await pressButton('Show all 9 items');

    expect(await screen.findByText('Item 9')).toBeOnTheScreen();
  });

  it("explains why another person's tick stays", async () => {
    const { jonas, postMessage } = await openChat();
    const items = [{ id: 'a', text: 'Tent', isDone: true }];
    await postMessage(jonas, '', { kind: 'checklist', payload: { items } });

    fireEvent.press(await screen.findByLabelText('Tent, ticked by Jonas'));

    expect(await screen.findByText('Only Jonas can untick this.')).toBeOnTheScreen();
  });

  it('sends a checklist that was created and ticked offline', async () => {
    const chat = await openChat();
    await chat.app.setOnline(false);
    await pressButton('Add to chat');
    await pressButton('Checklist');
    await typeText('Item 1', 'Tent');
    await pressButton('Send checklist');
    fireEvent.press(await screen.findByLabelText('Tent'));
    await screen.findByLabelText('Tent, ticked by Mira');

    await chat.app.setOnline(true);

    await waitForStoredMessage(chat, {
      payload: { items: [{ text: 'Tent', doneBy: chat.mira.id }] },
    });
  });
});

describe('locations', () => {
  it.each([
    ['Send where I am now', { lat: 48.1374, lng: 11.5755, isLive: false }],
    ['Share live location', { lat: null, lng: null, isLive: true }],
  ])('sends a location message on "%s"', async (label, payload) => {
    const chat = await openChat();
    await pressButton('Add to chat');
    await pressButton('Location');

    fireEvent.press(await screen.findByText(label));

    await waitForStoredMessage(chat, { kind: 'location', payload });
  });
});
