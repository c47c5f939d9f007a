import {
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
} from '../support';
import {
  buildGeolocationOptions,
  completeSosHold,
  shareTrack,
  startSosHold,
  toggleSharing,
} from '../support/location';

const IN_MUNICH = buildGeolocationOptions(48.1374, 11.5755);

async function createTrip() {
  const mira = await createTestUser('Mira');
  const jonas = await createTestUser('Jonas');
  const event = await createTestEvent(mira, { members: [jonas] });
  return { event, mira, jonas, path: `/events/${event.id}/map` };
}

async function listSosPushes(user) {
  const { items } = await user.api.get(`/dev/pushes?userId=${user.id}`);
  return items.filter(({ data }) => data.type === 'sos');
}

test("acceptance 10: without permission, sharing shows the prompt and keeps the others' pins", async ({
  openPhone,
}) => {
  const { event, mira, jonas, path } = await createTrip();
  await shareTrack(jonas, event.id, [{ lat: 48.1, lng: 11.6 }]);
  const phone = await openPhone({ user: mira, path, permissions: [] });
  const { page } = phone;

  await toggleSharing(phone);

  await expect(page.getByRole('heading', { name: 'Enable location to share' })).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Jonas on the map' })).toBeInViewport();
});

test('acceptance 11: an offline SOS survives a restart and is sent once on reconnect', async ({
  openPhone,
}) => {
  const { mira, jonas, path } = await createTrip();
  const sender = await openPhone({ user: jonas, path, ...IN_MUNICH });
  const recipient = await openPhone({ user: mira });
  await sender.waitForStoredText('Alps road trip');
  await sender.goOffline();

  await completeSosHold(sender);
  await sender.restartApp();
  await expect(getVisibleText(sender, 'SOS · Not sent yet')).toBeVisible();
  expect(await listSosPushes(mira)).toEqual([]);

  await sender.dropNextResponse('POST /events/*/sos');
  await sender.goOnline();
  await expect(getVisibleText(recipient, 'Jonas needs help')).toBeVisible();
  await expect(getVisibleText(recipient, '48.13740, 11.57550')).toBeVisible();
  await pressButton(recipient, 'On my way');

  await pressButton(sender, 'SOS · Mira is on the way');
  await pressButton(sender, 'I’m safe now');
  await pressButton(sender, 'End SOS');
  await expect(recipient.page.getByText('Jonas needs help')).toHaveCount(0);
  expect(await listSosPushes(mira)).toHaveLength(1);
});

test('sends no SOS after a short press', async ({ openPhone }) => {
  const { mira, path } = await createTrip();
  const phone = await openPhone({ user: mira, path });

  await startSosHold(phone);
  await phone.page.mouse.up();

  await expect(getVisibleText(phone, 'Hold for 2 seconds to send an SOS')).toBeVisible();
  expect((await mira.api.get('/sos')).items).toEqual([]);
});

test("expands the map's sheet with a tap on its handle", async ({ openPhone }) => {
  const { mira, path } = await createTrip();
  const phone = await openPhone({ user: mira, path });
  await expect(phone.page.getByRole('switch')).toBeInViewport();

  await pressButton(phone, 'Expand or shrink the panel');

  await expect
    .poll(async () => (await phone.page.getByRole('switch').boundingBox()).y)
    .toBeLessThan(200);
});

test('shares a live location in the chat until one tap stops it', async ({ openPhone }) => {
  const { event, mira, jonas } = await createTrip();
  const path = `/chats/${event.chatId}`;
  const sender = await openPhone({ user: jonas, path, ...IN_MUNICH });
  const viewer = await openPhone({ user: mira, path });

  await pressButton(sender, 'Add to chat');
  await sender.page.getByRole('dialog').getByRole('button', { name: 'Location' }).click();
  await pressButton(sender, /^Share live location/);
  await pressButton(viewer, 'Live location, Moving · now');
  await expect(viewer.page.getByRole('button', { name: 'Jonas on the map' })).toBeVisible();

  await pressButton(sender, 'Stop sharing your location');
  await expect(viewer.page.getByRole('button', { name: 'Jonas on the map' })).toHaveCount(0);
  await pressButton(viewer, 'Back');
  await expect(getVisibleText(viewer, /^Sharing ended \d/)).toBeVisible();
});
