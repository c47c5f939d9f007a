import { createTestEvent, createTestUser, expect, test } from '../support';
import { attachFiles, dragElement, postPhoto, VIDEO_FILE } from '../support/media';

test('a member receives only the trimmed part of a video', async ({ openPhone }) => {
  const [mira, leo] = [await createTestUser('Mira'), await createTestUser('Leo')];
  const path = `/chats/${(await createTestEvent(mira, { members: [leo] })).chatId}`;
  const { page } = await openPhone({ user: mira, path });
  await attachFiles(page, [VIDEO_FILE]);
  const startHandle = page.getByRole('slider', { name: 'Start of the clip' });
  // Waits until the closing sheet no longer covers the handle.
  await startHandle.hover();

  await dragElement(page, startHandle, { x: 210 });
  await expect(startHandle).not.toHaveAttribute('aria-valuenow', '0');
  await page.getByRole('button', { name: 'Send', disabled: false }).click();

  const { page: leoPage } = await openPhone({ user: leo, path });
  await leoPage.getByRole('button', { name: 'Video', exact: true }).click();
  await expect
    .poll(() => leoPage.locator('video').evaluate((video) => video.duration))
    .toBeLessThan(5);
});

/** Opens the newer of two photos. */
async function openViewer(openPhone) {
  const mira = await createTestUser('Mira');
  const event = await createTestEvent(mira);
  await postPhoto(mira, event);
  await postPhoto(mira, event);
  const { page } = await openPhone({ user: mira, path: `/chats/${event.chatId}/album` });
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  return { page, content: page.getByTestId('zoomable-content') };
}

test('the viewer steps on a swipe and zooms on a double tap', async ({ openPhone }) => {
  const { page, content } = await openViewer(openPhone);

  await dragElement(page, content, { x: -150 });
  await expect(page.getByRole('button', { name: 'Previous' })).toBeEnabled();
  await page.mouse.dblclick(195, 420);

  await expect(content).toHaveCSS('transform', /^matrix\(2\.5,/);
});

test('the viewer closes on a swipe down', async ({ openPhone }) => {
  const { page, content } = await openViewer(openPhone);

  await dragElement(page, content, { y: 220 });

  await expect(content).toBeHidden();
});
