import {
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
  type Phone,
} from '../support';
import { createCallMember, openRecordedChat } from '../support/call';

test.describe.configure({ timeout: 300_000 });

async function captureState(phone: Phone, name: string, text: string | RegExp) {
  await expect(getVisibleText(phone, text).first()).toBeVisible({ timeout: 60_000 });
  await phone.capture(name);
}

async function createGroup(names: string[], overrides = {}) {
  const users = await Promise.all(names.map((name) => createTestUser(name)));
  const event = await createTestEvent(users[0], {
    members: users.slice(1),
    title: 'Over the Alps to Venice',
    ...overrides,
  });
  return { event, users };
}

test('call in progress', async ({ createPhone }) => {
  const { event, users } = await createGroup(['Mira', 'Jonas', 'Priya']);
  const [mira, jonas, priya] = await Promise.all(
    users.map((user) => openRecordedChat(createPhone, user, event)),
  );
  await pressButton(jonas, 'Start a call');
  await pressButton(priya, 'Join the call with Jonas');
  await pressButton(priya, 'Mute');
  await captureState(mira, 'call-banner', 'Jonas, Priya');

  await pressButton(mira, /^Join the call/);
  await pressButton(mira, 'Mute');
  await captureState(mira, 'call-active', 'Speaking');

  await priya.page.close();
  await captureState(mira, 'call-member-reconnecting', 'Reconnecting…');

  await pressButton(mira, 'Back');
  await captureState(mira, 'call-return-bar', 'Jonas started a call');
});

test('call start', async ({ createPhone }) => {
  const { event, users } = await createGroup(['Mira', 'Jonas']);
  const phone = await createPhone({ user: users[0], permissions: ['microphone'] });
  const releaseCall = await phone.holdRequests('GET /events/*/call');
  await phone.openApp(`/events/${event.id}/call`);
  await captureState(phone, 'call-loading', 'Group call');
  await releaseCall();
  await captureState(phone, 'call-empty', 'No one is on a call');

  const restoreRequests = await phone.holdRequests('POST /events/*/call/members');
  await pressButton(phone, 'Start a call');
  await captureState(phone, 'call-joining', 'Joining…');
  await restoreRequests();
  await captureState(phone, 'call-waiting', 'Waiting for others');

  await phone.goOffline();
  await captureState(phone, 'call-offline', 'Reconnecting…');
  await createCallMember(users[0], event);
  await phone.goOnline();
  await captureState(phone, 'call-replaced', 'You joined on another device');
});

test('call in progress that cannot be joined', async ({ openPhone }) => {
  const { event, users } = await createGroup(['Mira', 'Jonas']);
  await createCallMember(users[1], event);
  const phone = await openPhone({
    user: users[0],
    permissions: ['microphone'],
    path: `/events/${event.id}/call`,
  });

  await phone.failRequests('POST /events/*/call/members');
  await pressButton(phone, 'Join call');
  await captureState(phone, 'call-failed', "Couldn't connect the call");

  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await pressButton(phone, 'Try again');
  await captureState(phone, 'call-microphone-denied', 'Microphone access is off');
});

test('call extremes', async ({ openPhone }) => {
  const { event, users } = await createGroup(
    [
      'Sofia',
      'Maximiliane Featherstonehaugh',
      'Jonas',
      'Priya',
      'Leo',
      'Noor',
      'Tomás',
      'Aiko',
      'Ben',
    ],
    {
      type: 'trek',
      title: 'The long way round the Dolomites with everyone from the Tuesday climbing evening',
    },
  );
  const phone = await openPhone({
    user: users[0],
    permissions: ['microphone'],
    path: `/events/${event.id}/call`,
  });
  await expect(getVisibleText(phone, 'No one is on a call')).toBeVisible({ timeout: 60_000 });
  const addMembers = (members) => Promise.all(members.map((user) => createCallMember(user, event)));
  await addMembers(users.slice(1));
  await captureState(phone, 'call-preview', /· 8 people$/);

  await pressButton(phone, 'Join call');
  await captureState(phone, 'call-full', 'This call is full');

  await users[0].api.delete(`/events/${event.id}/participants/${users[8].id}`);
  await addMembers(users.slice(1, 8));
  await pressButton(phone, 'Try again');
  await captureState(phone, 'call-members-failed', "Can't connect");
});
