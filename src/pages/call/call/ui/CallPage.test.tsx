import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { removeSession } from '@/shared/session';
import { createTestEvent, pressButton, renderApp } from '@test/support';

function createCallMember(user, event) {
  return user.api.post(`/events/${event.id}/call/members`, { id: randomUUID() });
}

/** Opens the Call screen as Jonas, while all other participants are in the call. */
async function renderCallPreview(options) {
  const { event, organiser, members } = await createTestEvent(options);
  const [user, ...otherMembers] = members;
  for (const member of [organiser, ...otherMembers]) await createCallMember(member, event);
  const app = await renderApp({ user, path: `/events/${event.id}/call` });
  await screen.findByRole('button', { name: 'Join call' });
  return { ...app, audio: app.device.callAudio, event, organiser, user };
}

async function renderJoinedCall() {
  const context = await renderCallPreview();
  await pressButton('Join call');
  await screen.findByLabelText('Mira, Connecting…');
  expect(context.audio.isOpen).toBe(true);
  return context;
}

it('shows the members from a link without opening the microphone', async () => {
  const { audio } = await renderCallPreview();

  expect(screen.getByLabelText('Mira, In the call')).toBeOnTheScreen();
  expect(audio.isOpen).toBe(false);
});

it('keeps a call behind the return bar, and records its length in the chat', async () => {
  const { event, organiser } = await createTestEvent();
  const { device } = await renderApp({ user: organiser, path: `/chats/${event.chatId}` });
  await pressButton('Start a call');
  await screen.findByText('Waiting for others');

  await pressButton('Back');
  await screen.findByRole('button', { name: 'Return to call' });
  expect(device.callAudio.isOpen).toBe(true);
  await pressButton('Leave call');

  expect(await screen.findByText(/Call ended · \d+ sec/)).toBeOnTheScreen();
});

it('shows a member as speaking, and then as reconnecting', async () => {
  const { audio } = await renderJoinedCall();
  const [connection] = audio.connections;

  connection.statistics = [{ type: 'inbound-rtp', audioLevel: 0.5 }];
  connection.setState('connected');
  await screen.findByLabelText('Mira, Speaking');
  connection.setState('disconnected');

  expect(await screen.findByLabelText('Mira, Reconnecting…')).toBeOnTheScreen();
});

it('passes the mute and speaker controls to the device', async () => {
  const { audio } = await renderJoinedCall();

  await pressButton('Mute');
  fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

  await screen.findByLabelText('You, Muted');
  expect(audio).toMatchObject({ isMuted: true, isSpeakerOn: true });
});

it('offers Settings if the microphone is denied', async () => {
  const { device } = await renderCallPreview();
  device.openCallAudio.mockResolvedValue(null);

  await pressButton('Join call');
  await pressButton('Open Settings');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

describe('the microphone is released', () => {
  it('on leaving', async () => {
    const { audio } = await renderJoinedCall();

    await pressButton('Leave call');

    expect(audio).toMatchObject({ isOpen: false, connections: [{ connectionState: 'closed' }] });
  });

  it('on leaving while the permission prompt is open', async () => {
    const { audio, device } = await renderCallPreview();
    let resolveAudio;
    device.openCallAudio.mockReturnValue(new Promise((resolve) => (resolveAudio = resolve)));
    await pressButton('Join call');
    await pressButton('Leave call');

    resolveAudio(Object.assign(audio, { isOpen: true }));

    await waitFor(() => expect(audio.isOpen).toBe(false));
  });

  it('if the call is full', async () => {
    const { audio } = await renderCallPreview({ memberNames: Array(8).fill('Member') });

    await pressButton('Join call');

    await screen.findByText('This call is full');
    expect(audio.isOpen).toBe(false);
  });

  it('if the server is unreachable', async () => {
    const { audio, setOnline } = await renderCallPreview();
    await setOnline(false);

    await pressButton('Join call');

    await screen.findByText("Couldn't connect the call");
    expect(audio.isOpen).toBe(false);
  });

  it('on removal from the event', async () => {
    const { audio, event, organiser, user } = await renderJoinedCall();

    await organiser.api.delete(`/events/${event.id}/participants/${user.id}`);

    await screen.findByText("You're no longer in this event");
    expect(audio.isOpen).toBe(false);
  });

  it('on a join from another device', async () => {
    const { audio, event, user } = await renderJoinedCall();

    await createCallMember(user, event);

    await screen.findByText('You joined on another device');
    expect(audio.isOpen).toBe(false);
  });

  it('on sign-out', async () => {
    const { audio } = await renderJoinedCall();

    await removeSession();

    await waitFor(() => expect(audio.isOpen).toBe(false));
  });
});
