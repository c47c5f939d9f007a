import { createTestEvent, createTestUser, demo, expect, getDemoUser, test } from '../support';
import { postMessage } from '../support/chat';

const LONG_PRESS_MS = 900;
const ROAD_TRIP_PATH = `/chats/${demo.events.roadTrip.chatId}`;

/** Read markers are held, so that the demo's unread counts stay the same for the other specs. */
async function createDemoPhone(createPhone, userName = 'mira') {
  const phone = await createPhone({ user: getDemoUser(userName) });
  await phone.holdRequests('PUT /chats/*/read-marker');
  return phone;
}

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function captureSheet(phone, name) {
  const dialog = phone.page.getByRole('dialog');
  await expect(dialog).toHaveCount(1);
  await expect(dialog).toBeInViewport({ ratio: 0.95 });
  await phone.capture(name);
  await dialog.getByRole('button', { name: 'Close' }).click();
  await expect(dialog).toBeHidden();
}

test('chat list', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const restoreRequests = await phone.holdRequests('GET /chats');
  await phone.openApp('/chats');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.capture('chat-list-loading');

  await restoreRequests();
  await expect(phone.page.getByText('Leo: Fine, Chiemsee it is')).toBeVisible();
  await phone.capture('chat-list');

  await phone.page.getByRole('button', { name: /^Over the Alps/ }).click({ delay: LONG_PRESS_MS });
  await captureSheet(phone, 'chat-list-menu');
});

test('chat list empty', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('noor'), path: '/chats' });
  await expect(phone.page.getByText('No chats yet')).toBeVisible();
  await phone.capture('chat-list-empty');
});

test('chat list error', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  await phone.failRequests('GET /chats');
  await phone.openApp('/chats');
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('chat-list-error');
});

test('chat conversation', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const restoreRequests = await phone.holdRequests('GET /chats/*/messages');
  await phone.openApp(ROAD_TRIP_PATH);
  await expect(phone.page.getByText('Mira, Jonas, Priya, Leo')).toBeVisible();
  await phone.capture('chat-loading');

  await restoreRequests();
  await expect(phone.page.getByText('Fine, Chiemsee it is')).toBeInViewport();
  await phone.capture('chat-conversation');
});

test('chat menus and side chat', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const { page } = phone;
  await phone.openApp(ROAD_TRIP_PATH);

  await page.getByText('I rang ahead').click({ delay: LONG_PRESS_MS });
  await captureSheet(phone, 'chat-message-menu');
  await page.getByRole('button', { name: 'See who voted' }).click();
  await captureSheet(phone, 'chat-poll-votes');
  await page.getByRole('button', { name: 'Over the Alps to Venice' }).click();
  await captureSheet(phone, 'chat-options');

  await page.getByTestId('message-list').evaluate((list) => (list.scrollTop -= 380));
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await phone.capture('chat-scrolled-up');
  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(page.getByText('Fine, Chiemsee it is')).toBeInViewport();

  await page.getByRole('button', { name: '4 replies' }).click();
  const ownReply = page.getByText('Is there room to park two cars?');
  await expect(ownReply).toBeVisible();
  await phone.capture('chat-side-chat');
  await ownReply.click({ delay: LONG_PRESS_MS });
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.capture('chat-editing');
});

test('chat search', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const { page } = phone;
  await phone.openApp(ROAD_TRIP_PATH);
  await page.getByRole('button', { name: 'Over the Alps to Venice' }).click();
  await page.getByRole('button', { name: 'Search this chat' }).click();

  await page.getByLabel('Words or a name').fill('ferry');
  await expect(page.getByText('No messages found')).toBeInViewport();
  await phone.capture('chat-search-empty');

  await page.getByLabel('Words or a name').fill('chiemsee');
  const result = page.getByRole('dialog').getByRole('button', { name: /Where do we stop/ });
  await expect(result).toBeVisible();
  await phone.capture('chat-search');
});

test('chat lists and paste', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const { page } = phone;
  await phone.openApp(`/chats/${demo.events.trek.chatId}`);
  await expect(page.getByText('Playing cards')).toBeVisible();
  await phone.capture('chat-checklist');

  await page.getByRole('button', { name: 'Add to chat' }).click();
  await expect(page.getByRole('button', { name: 'Poll' })).toBeInViewport();
  await phone.capture('chat-attachments');
  await page.getByRole('button', { name: 'Poll' }).click();
  await page.getByLabel('Question').fill('Which train do we take?');
  await page.getByLabel('Option 1').fill('06:32, direct');
  await page.getByLabel('Option 2').fill('07:13, change in Garmisch');
  await captureSheet(phone, 'chat-new-poll');

  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Dinner at the hut?\n1. Dumplings\n2. Lentil soup');
  await expect(page.getByText('Send this as a poll?')).toBeVisible();
  await phone.capture('chat-paste');
});

test('chat offline', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  const { page } = phone;
  await phone.openApp('/chats');
  await page.getByRole('button', { name: /^Over the Alps/ }).click();
  await expect(page.getByText('New messages')).toBeVisible();
  await phone.goOffline();
  await sendMessage(page, 'See you there');
  await sendMessage(page, 'No signal in this tunnel');
  await expect(page.getByRole('img', { name: 'Waiting to send' }).nth(1)).toBeInViewport({
    ratio: 1,
  });
  await phone.capture('chat-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('You: No signal in this tunnel')).toBeVisible();
  await phone.capture('chat-list-offline');
});

test('chat empty', async ({ openPhone }) => {
  const path = `/chats/${demo.events.workshop.chatId}`;
  const phone = await openPhone({ user: getDemoUser('mira'), path });
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  await phone.capture('chat-empty');

  await phone.page.getByRole('textbox', { name: 'Message' }).fill('Bring an apron. '.repeat(260));
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.capture('chat-too-long');
});

test('chat error', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone);
  await phone.failRequests('GET /chats/*/messages');
  await phone.openApp(ROAD_TRIP_PATH);
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('chat-error');
});

test('chat unavailable', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('noor'), path: ROAD_TRIP_PATH });
  await expect(phone.page.getByText("This chat isn't available")).toBeVisible();
  await phone.capture('chat-unavailable');
});

test('chat send failures', async ({ openPhone }) => {
  const [mira, jonas] = [await createTestUser('Mira'), await createTestUser('Jonas')];
  const { chatId } = await createTestEvent(mira, { members: [jonas] });
  await postMessage(jonas, chatId, 'Where are you?');
  const phone = await openPhone({ user: mira, path: `/chats/${chatId}` });

  const restoreRequests = await phone.failRequests('POST /chats/*/messages', {
    status: 422,
    code: 'invalid_input',
  });
  await sendMessage(phone.page, 'At the petrol station');
  await expect(phone.page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await restoreRequests();
  await phone.failRequests('POST /chats/*/messages');
  await sendMessage(phone.page, 'Five more minutes');
  await expect(phone.page.getByText('Tap to retry')).toBeVisible({ timeout: 30_000 });
  await phone.capture('chat-send-failures');
});

test('chat extremes', async ({ createPhone }) => {
  const phone = await createDemoPhone(createPhone, 'leo');
  const { page } = phone;
  await phone.openApp('/chats');
  const chatRow = page.getByRole('button', { name: /^The twenty-fifth/ });
  await expect(chatRow).toBeVisible();
  await phone.capture('chat-list-extremes');

  await chatRow.click();
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText(/^The programme so far/)).toBeInViewport({
      ratio: 0.5,
      timeout: 500,
    });
  }).toPass();
  await phone.capture('chat-extremes');
});
