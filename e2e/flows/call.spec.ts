import {
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
} from '../support';
import {
  expectAudio,
  expectAudioBetween,
  expectSilence,
  findStatistic,
  listMicrophoneStates,
  openRecordedChat,
} from '../support/call';

test.describe.configure({ timeout: 300_000 });

async function openChats(createPhone, names: string[]) {
  const users = await Promise.all(names.map((name) => createTestUser(name)));
  const event = await createTestEvent(users[0], { members: users.slice(1) });
  return Promise.all(users.map((user) => openRecordedChat(createPhone, user, event)));
}

test('carries audio between three members through a mute and a departure', async ({
  createPhone,
}) => {
  const [mira, jonas, priya] = await openChats(createPhone, ['Mira', 'Jonas', 'Priya']);

  await test.step('each member receives both others after two join at once', async () => {
    await pressButton(mira, 'Start a call');
    await Promise.all(
      [jonas, priya].map((phone) => pressButton(phone, /^Join the call with Mira/)),
    );

    await expectAudioBetween(mira, jonas, priya);
    await expect(mira.page.getByRole('img', { name: 'Jonas, Speaking' })).toBeVisible({
      timeout: 60_000,
    });
  });

  await test.step('a mute silences only that member', async () => {
    await pressButton(jonas, 'Mute');

    await expect(mira.page.getByRole('img', { name: 'Jonas, Muted' })).toBeVisible();
    await Promise.all([
      expectSilence(mira, jonas),
      expectSilence(priya, jonas),
      expectAudio(mira, priya),
      expectAudio(jonas, mira),
    ]);
  });

  await test.step('the other two go on after the starter leaves', async () => {
    await pressButton(jonas, 'Unmute');
    await pressButton(mira, 'Leave call');

    await expect(getVisibleText(priya, /· 2 people$/)).toBeVisible();
    expect(await listMicrophoneStates(mira)).toEqual(['ended']);
    await expectAudioBetween(jonas, priya);
  });
});

test('restarts ICE behind the return bar after a change of network', async ({ createPhone }) => {
  const [mira, jonas] = await openChats(createPhone, ['Mira', 'Jonas']);
  await pressButton(mira, 'Start a call');
  await pressButton(jonas, 'Join the call with Mira');
  await pressButton(jonas, 'Back');
  await expectAudio(mira, jonas);
  const getIceUsername = async () =>
    (await findStatistic(mira, jonas, 'transport'))?.iceLocalUsernameFragment;
  const firstIceUsername = await getIceUsername();

  await jonas.goOffline();
  await expect(getVisibleText(jonas, 'Reconnecting…')).toBeVisible();
  await jonas.goOnline();

  await expect.poll(getIceUsername, { timeout: 60_000 }).not.toBe(firstIceUsername);
  await expectAudioBetween(mira, jonas);
});

test('connects over a rebuilt connection after the first offers are lost', async ({
  createPhone,
}) => {
  const phones = await openChats(createPhone, ['Mira', 'Jonas']);
  const [mira, jonas] = phones;
  await pressButton(mira, 'Start a call');
  await expect(getVisibleText(jonas, 'Call in progress')).toBeVisible();
  const restoreSocket = await jonas.blockSocket();
  await pressButton(jonas, 'Join the call with Mira');
  const countConnections = () =>
    Promise.all(phones.map(({ page }) => page.evaluate(() => window.peerConnections.length)));
  await expect
    .poll(async () => Math.max(...(await countConnections())), { timeout: 90_000 })
    .toBeGreaterThan(1);

  await restoreSocket();

  await expectAudioBetween(mira, jonas);
});
