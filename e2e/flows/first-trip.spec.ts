import {
  addExpense,
  createInviteLink,
  expect,
  getVisibleText,
  pressButton,
  sendMessage,
  signUp,
  test,
} from '../support';

test('two people go from sign-in to a shared balance', async ({ openPhone, createPhone }) => {
  test.slow();
  const mira = await openPhone();
  const leo = await createPhone();

  await test.step('Mira signs in and creates an event', async () => {
    await signUp(mira, 'Mira');
    await pressButton(mira, 'Create');
    await mira.page.getByRole('textbox', { name: 'Title' }).fill('Lake weekend');
    await pressButton(mira, /^Starting from/);
    await mira.page.getByLabel('Search for a town or city').fill('Munich');
    await pressButton(mira, 'Munich, Bavaria, Germany');
    await pressButton(mira, 'Create event');
    await expect(getVisibleText(mira, "You're the organiser")).toBeVisible();
  });

  await test.step('Leo opens her invite while signed out, signs in and joins', async () => {
    await leo.openApp(await createInviteLink(mira));
    await signUp(leo, 'Leo');
    await pressButton(leo, 'Join event');
    await expect(getVisibleText(mira, '2 going')).toBeVisible();
  });

  await test.step('they chat live', async () => {
    await pressButton(mira, /^Chat/);
    await pressButton(leo, /^Chat/);
    await sendMessage(mira, 'Who brings the tent?');
    await expect(getVisibleText(leo, /^Who brings the tent\?/)).toBeInViewport();
    await sendMessage(leo, 'I have one');
    await expect(getVisibleText(mira, /^I have one/)).toBeInViewport();
  });

  await test.step('Leo adds an expense and both see the balance', async () => {
    for (const phone of [mira, leo]) {
      await pressButton(phone, 'Back');
      await pressButton(phone, 'Expenses');
    }
    await addExpense(leo, 'Campsite', '86,40');
    await expect(getVisibleText(leo, "You're owed").locator('..')).toContainText('€43.20');
    await expect(getVisibleText(mira, 'You owe').locator('..')).toContainText('€43.20');
  });
});
