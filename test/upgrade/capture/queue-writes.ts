import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { outbox } from '@/shared/outbox';

import { PHOTO_ASSET, VIDEO_ASSET } from '../../fakes/media';
import { pressButton } from '../../support';
import { createTestExpense } from '../../support/test-expense';

const listEntries = () => outbox.state.getState().entries;

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function pressLabel(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

async function openMessageMenu(text) {
  fireEvent(await screen.findByText(text), 'longPress');
}

/** Runs `action`, and resolves to the payload of the first outbox entry that it adds. */
async function queueEntry(action) {
  const lastEntryId = listEntries().at(-1)?.id ?? 0;
  await action();
  return waitFor(() => {
    const entry = listEntries().find(({ id }) => id > lastEntryId);
    if (!entry) throw new Error(`action ${action} added no outbox entry`);
    return entry.payload;
  });
}

async function sendText(text) {
  await typeText('Message', text);
  return queueEntry(() => pressButton('Send'));
}

async function sendMedia({ device }, asset, caption) {
  device.mediaPicker.pickAssets.mockResolvedValue([asset]);
  await pressButton('Add to chat');
  await pressButton('Photos and videos');
  await typeText('Add a caption', caption);
  await queueEntry(() => pressButton('Send'));
}

async function changeSettledExpense(buttonName) {
  await pressButton(buttonName);
  await queueEntry(() => pressButton('Change it anyway'));
}

/** Leaves an edit with the status `rejected`, because Jonas has deleted the expense meanwhile. */
export async function queueRejectedEdit(app, { event, jonas }) {
  const expense = await createTestExpense(event, jonas, { [jonas.id]: 1800 }, { title: 'Fuel' });
  await app.restart(`/events/${event.id}/expenses`);
  await pressButton(/Fuel/);
  await pressButton('Edit expense');
  await typeText('Title', 'Diesel');
  await app.setOnline(false);
  await queueEntry(() => pressButton('Save expense'));
  await jonas.api.delete(`/expenses/${expense.id}`);
  await app.setOnline(true);
  await waitFor(() => expect(listEntries().map(({ status }) => status)).toContain('rejected'));
}

/** Leaves a photo with the status `failed`. It needs a connection. */
export async function queueFailedUpload(app, { event }) {
  app.device.localFiles.uploadFile.mockRejectedValue(new Error('connection reset'));
  await app.restart(`/chats/${event.chatId}`);
  await sendMedia(app, PHOTO_ASSET, 'The pass');
  await screen.findByText(/Tap to retry/);
}

/** Raises one SOS for Mira to resolve offline, and one for her to answer. */
export async function raiseAlerts({ event, mira, jonas }) {
  for (const { api } of [mira, jonas])
    await api.post(`/events/${event.id}/sos`, { id: randomUUID(), at: new Date().toISOString() });
  await screen.findByRole('button', { name: 'On my way' });
}

export async function queueChatWrites(app, { event, mira }) {
  app.device.notifications.permission = 'undetermined';
  await app.restart(`/chats/${event.chatId}`);
  await pressButton('Close');
  await pressButton('Not now');

  // The server has this message already, as after a lost response.
  const { input } = await sendText('Losing signal');
  await mira.api.post(`/chats/${event.chatId}/messages`, input);
  await sendText('No signal up here');
  await sendText('Never mind');
  await openMessageMenu('Never mind');
  await pressButton('Delete');
  await queueEntry(() => pressButton('Discard message'));

  await queueEntry(() => pressLabel('Pizza, 0 votes'));
  await queueEntry(() => pressLabel('Tent'));
  await openMessageMenu('The hut code is 4711');
  await queueEntry(() => pressLabel('Love'));
  await openMessageMenu('We leave at 8');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('We leave at 8'), 'We leave at 9');
  await queueEntry(() => pressButton('Save'));
  await openMessageMenu('Wrong chat');
  await pressButton('Delete');
  await queueEntry(() => pressButton('Delete for everyone'));

  await sendMedia(app, PHOTO_ASSET, 'Blurred');
  await queueEntry(() => pressLabel('Cancel upload'));
  await sendMedia(app, VIDEO_ASSET, 'The view');
  await typeText('Message', 'Half a thought');
}

export async function queueExpenseWrites(app, { event, mira }) {
  await app.restart(`/events/${event.id}/expenses`);

  await pressButton('Add expense');
  await typeText('Amount', '10000');
  await typeText('Title', 'Souvenirs');
  await pressButton('Currency, EUR');
  await pressControl('radio', /JPY/);
  await pressControl('switch', /Convert to EUR/);
  await typeText('1 JPY in EUR', '0.0062');
  // The server has this expense already, as after a lost response.
  const { expense } = await queueEntry(() => pressButton('Save expense'));
  await mira.api.post(`/events/${event.id}/expenses`, expense);

  await pressButton('Scan a receipt');
  await pressButton('Take photo');
  await typeText('Total in EUR', '30');
  await pressButton('Continue');
  await typeText('Title', 'Dinner');
  await queueEntry(() => pressButton('Save expense'));

  await pressButton(/Groceries/);
  await pressButton('Edit expense');
  await typeText('Amount', '60');
  await changeSettledExpense('Save expense');
  await screen.findByRole('button', { name: 'Edit expense' });
  await pressButton('Back');

  await pressButton(/Tolls/);
  await changeSettledExpense('Delete expense');
  await queueEntry(() => pressButton('Undo'));
  await pressButton(/Parking/);
  await changeSettledExpense('Delete expense');
}

export async function queueLocationWrites(app, { event }) {
  const { location } = app.device;
  await app.restart(`/events/${event.id}/map`);
  await pressButton(/^SOS · Jonas needs help/);
  await queueEntry(() => pressButton('On my way'));
  await pressButton('Close');
  await pressButton('I’m safe now');
  await queueEntry(() => pressButton('End SOS'));

  await queueEntry(() => pressControl('switch', 'Share your location'));
  await waitFor(() => expect(location.request).not.toBeNull());
  await location.emitPosition({ lat: 47, lng: 11 });
  await location.emitPosition({ lat: 47.001, lng: 11, timestampMs: Date.now() + 15_000 });

  location.getCurrentPosition.mockImplementation(async () => ({
    ...location.position,
    lat: 47.002,
    lng: 11,
    timestampMs: Date.now(),
  }));
  fireGestureHandler(getByGestureTestId('sos-hold'));
  await waitFor(() => expect(listEntries().at(-1).kind).toBe('sos.position'));
}
