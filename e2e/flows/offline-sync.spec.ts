import {
  addExpense,
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  sendMessage,
  test,
} from '../support';

async function createEventWithMember() {
  const organiser = await createTestUser('Mira');
  const member = await createTestUser('Leo');
  const event = await createTestEvent(organiser, { title: 'Lake weekend', members: [member] });
  return { organiser, member, event };
}

async function listServerMessages(user, event) {
  const { items } = await user.api.get(`/chats/${event.chatId}/messages`);
  return items
    .sort((first, second) => first.sequence - second.sequence)
    .map((message) => (message.kind === 'system' ? message.payload.type : message.body));
}

async function listServerExpenses(user, event) {
  const { items } = await user.api.get(`/events/${event.id}/expenses`);
  return items.map(({ title, amountMinor }) => ({ title, amountMinor }));
}

/** From top to bottom. The list recycles its rows, so the DOM order can differ. */
function listDisplayedMessages(phone) {
  return getVisibleText(phone, /^Message \d/).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent.match(/^Message \d/)[0]),
  );
}

function waitForPostResponse({ page }, pathSuffix) {
  return page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith(pathSuffix),
  );
}

test('offline writes survive a restart and arrive once, in order', async ({ openPhone }) => {
  const { organiser, member, event } = await createEventWithMember();
  const bodies = ['Message 1', 'Message 2', 'Message 3'];
  const mira = await openPhone({ user: organiser, path: `/chats/${event.chatId}` });
  await sendMessage(mira, 'See you at the lake');
  const leo = await openPhone({ user: member });
  await pressButton(leo, /Lake weekend/);
  await pressButton(leo, /^Chat/);
  await expect(getVisibleText(leo, /^See you at the lake/)).toBeVisible();

  await test.step('Leo writes three messages and an expense offline', async () => {
    await leo.goOffline();
    for (const body of bodies) await sendMessage(leo, body);
    await pressButton(leo, 'Back');
    await pressButton(leo, 'Expenses');
    await addExpense(leo, 'Parking', '18');
  });

  await test.step('after a restart he still sees the event, the chat and his writes', async () => {
    await leo.restartApp();
    await pressButton(leo, /Lake weekend/);
    await pressButton(leo, 'Expenses');
    await expect(getVisibleText(leo, 'Parking')).toBeVisible();
    await pressButton(leo, 'Back');
    await pressButton(leo, /^Chat/);
    await expect(getVisibleText(leo, /^See you at the lake/)).toBeVisible();
    await expect(leo.page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(3);
    expect(await listDisplayedMessages(mira)).toEqual([]);
  });

  await test.step('on reconnect each write arrives once, in order', async () => {
    await leo.goOnline();
    await expect(leo.page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(0);
    await expect(getVisibleText(mira, 'Leo added Parking · €18.00')).toBeVisible();
    await expect.poll(() => listDisplayedMessages(mira)).toEqual(bodies);
    await expect.poll(() => listDisplayedMessages(leo)).toEqual(bodies);
    const serverMessages = await listServerMessages(organiser, event);
    expect(serverMessages.filter((body) => body.startsWith('Message'))).toEqual(bodies);
    expect(await listServerExpenses(organiser, event)).toEqual([
      { title: 'Parking', amountMinor: 1800 },
    ]);
  });
});

// The socket is blocked in these tests, because its events would also confirm the write.
test.describe('when the response to a committed write is lost', () => {
  test('each message arrives once, in order', async ({ openPhone }) => {
    const { organiser, member, event } = await createEventWithMember();
    const bodies = ['Message 1', 'Message 2', 'Message 3'];
    const leo = await openPhone({ user: member, path: `/chats/${event.chatId}` });
    await leo.blockSocket();
    const { droppedStatus } = await leo.dropNextResponse('POST /chats/*/messages');

    for (const body of bodies) await sendMessage(leo, body);

    expect(await droppedStatus).toBe(200);
    await expect
      .poll(() => listServerMessages(organiser, event))
      .toEqual(['participantJoined', ...bodies]);
    await expect(leo.page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(0);
    expect(await listDisplayedMessages(leo)).toEqual(bodies);
  });

  test('the expense and its chat line are stored once', async ({ openPhone }) => {
    const { organiser, member, event } = await createEventWithMember();
    const leo = await openPhone({ user: member, path: `/events/${event.id}/expenses` });
    await leo.blockSocket();
    const { droppedStatus } = await leo.dropNextResponse('POST /events/*/expenses');
    const retryResponse = waitForPostResponse(leo, '/expenses');

    await addExpense(leo, 'Parking', '18');

    expect([await droppedStatus, (await retryResponse).status()]).toEqual([200, 200]);
    await expect(getVisibleText(leo, "You're owed").locator('..')).toContainText('€9.00');
    await expect(getVisibleText(leo, 'Parking')).toHaveCount(1);
    expect(await listServerExpenses(organiser, event)).toEqual([
      { title: 'Parking', amountMinor: 1800 },
    ]);
    expect(await listServerMessages(organiser, event)).toEqual([
      'participantJoined',
      'expenseAdded',
    ]);
  });
});
