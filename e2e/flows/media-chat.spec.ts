import { createTestEvent, createTestUser, expect, test } from '../support';
import { attachFiles, dragHorizontally, PHOTO_FILE, VIDEO_FILE } from '../support/media';

test('a member receives only the trimmed part of a video', async ({ openPhone }) => {
  const [mira, leo] = [await createTestUser('Mira'), await createTestUser('Leo')];
  const path = `/chats/${(await createTestEvent(mira, { members: [leo] })).chatId}`;
  const { page } = await openPhone({ user: mira, path });
  await attachFiles(page, [VIDEO_FILE]);

  await dragHorizontally(page, page.getByRole('slider', { name: 'Start of the clip' }), 240);
  await page.getByRole('button', { name: 'Send', disabled: false }).click();

  const { page: leoPage } = await openPhone({ user: leo, path });
  await leoPage.getByRole('button', { name: 'Video', exact: true }).click();
  await expect
    .poll(() => leoPage.locator('video').evaluate((video) => video.duration))
    .toBeLessThan(5);
});

test('the viewer steps on a swipe and zooms on a double tap', async ({ openPhone }) => {
  const mira = await createTestUser('Mira');
  const { page } = await openPhone({
    user: mira,
    path: `/chats/${(await createTestEvent(mira)).chatId}`,
  });
  await attachFiles(page, [PHOTO_FILE, PHOTO_FILE]);
  await page.getByRole('button', { name: 'Send 2 items' }).click();
  await page.getByRole('button', { name: 'Photo', exact: true }).nth(1).waitFor();
  await page.getByRole('button', { name: 'Album' }).click();
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  const content = page.getByTestId('zoomable-content');

  await dragHorizontally(page, content, -150);
  await expect(page.getByRole('button', { name: 'Previous' })).toBeEnabled();
  await page.mouse.dblclick(195, 420);

  await expect(content).toHaveCSS('transform', /^matrix\(2\.5,/);
});
