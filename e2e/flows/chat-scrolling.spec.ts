import { createTestEvent, createTestUser, expect, test } from '../support';
import { postMessage } from '../support/chat';

const MESSAGE_COUNT = 150;

/** Leo posts "Message 1" to "Message 150", and Mira has not read the last `unreadCount`. */
async function createLongChat(unreadCount = 0) {
  const [mira, leo] = [await createTestUser('Mira'), await createTestUser('Leo')];
  const { chatId } = await createTestEvent(mira, { members: [leo] });
  const path = `/chats/${chatId}`;

  for (let number = 1; number <= MESSAGE_COUNT; number += 1)
    await postMessage(leo, chatId, `Message ${number}`);
  const { lastSequence } = await mira.api.get(path);
  await mira.api.put(`${path}/read-marker`, { sequence: lastSequence - unreadCount });
  return { user: mira, path, leo, chatId };
}

const getMessage = (page, body) => page.getByText(body, { exact: true });

/** Repeats the scroll, because the list restores its initial position for a moment after opening. */
async function scrollToTop(page, locator) {
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 0));
    await page.waitForTimeout(300);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('opens at the end and follows a new message', async ({ openPhone }) => {
  const { user, path, leo, chatId } = await createLongChat();
  const { page } = await openPhone({ user, path });
  await expect(getMessage(page, 'Message 150')).toBeInViewport();

  await postMessage(leo, chatId, 'Newest');

  await expect(getMessage(page, 'Newest')).toBeInViewport({ ratio: 1 });
});

test('opens at the first unread message', async ({ openPhone }) => {
  const { user, path } = await createLongChat(30);

  const { page } = await openPhone({ user, path });

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 'Message 121')).toBeInViewport();
});

test('scrolls to a search result', async ({ openPhone }) => {
  const { user, path } = await createLongChat();
  const { page } = await openPhone({ user, path });
  await expect(getMessage(page, 'Message 150')).toBeInViewport();
  await page.getByRole('button', { name: 'Alps road trip' }).click();
  await page.getByRole('button', { name: 'Search this chat' }).click();
  await page.getByLabel('Words or a name').fill('63');

  await page.getByRole('button', { name: 'Message 63' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getMessage(page, 'Message 63')).toBeInViewport({ ratio: 1 });
});

test('keeps the scroll position when an older page arrives', async ({ openPhone }) => {
  const { user, path } = await createLongChat();
  const phone = await openPhone({ user, path });
  const { page } = phone;
  const getScrollOffset = () => page.getByTestId('message-list').evaluate((list) => list.scrollTop);
  await expect(getMessage(page, 'Message 150')).toBeInViewport();
  const restoreRequests = await phone.holdRequests('GET /chats/*/messages');
  const anchor = getMessage(page, 'Message 95');
  await scrollToTop(page, anchor);
  const initialBox = await anchor.boundingBox();

  await restoreRequests();

  await expect.poll(getScrollOffset).toBeGreaterThan(1000);
  await expect.poll(async () => (await anchor.boundingBox()).y).toBeCloseTo(initialBox.y, -0.5);
});

test('scrolls to the end when the user sends from further up', async ({ openPhone }) => {
  const { user, path } = await createLongChat(40);
  const { page } = await openPhone({ user, path });
  await expect(page.getByText('New messages')).toBeInViewport();

  await page
    .getByRole('textbox', { name: 'Message' })
    .pressSequentially('Caught up', { delay: 30 });
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(getMessage(page, 'Caught up')).toBeInViewport({ ratio: 1 });
});

test('keeps the end visible when the list shrinks by the height of a keyboard', async ({
  openPhone,
}) => {
  const { user, path } = await createLongChat();
  const { page } = await openPhone({ user, path });
  await expect(getMessage(page, 'Message 150')).toBeInViewport();
  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('Typing', { delay: 50 });

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getMessage(page, 'Message 150')).toBeInViewport({ ratio: 1 });
});
