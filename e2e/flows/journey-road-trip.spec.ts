import { randomUUID } from 'node:crypto';

import {
  addExpense,
  createInviteLink,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  sendMessage,
  signUp,
  test,
  type Phone,
} from '../support';
import { fillExpenseForm } from '../support/expense-actions';

const API_MEMBER_NAMES = ['Jonas', 'Priya', 'Noor', 'Sofia', 'Ben', 'Aiko', 'Omar'];

async function fillExpenseInFrancs(phone: Phone, title: string, amount: string) {
  await fillExpenseForm(phone, title, amount);
  await pressButton(phone, /^Currency/);
  await phone.page.getByRole('radio', { name: 'CHF' }).click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('nine people plan a road trip, spend in two currencies on a weak signal and settle up', async ({
  openPhone,
  createPhone,
}) => {
  test.slow();
  const leoUser = await createTestUser('Leo');
  const apiMembers = await Promise.all(API_MEMBER_NAMES.map((name) => createTestUser(name)));
  const mira = await openPhone();
  const leo = await createPhone({ user: leoUser });
  let event;

  await test.step('Mira signs up and gets a six-day draft', async () => {
    await signUp(mira, 'Mira');
    await pressButton(mira, 'Plan with assistant');
    await mira.page
      .getByLabel('Describe your plan')
      .fill('6 day road trip to interlaken via lindau and lucerne, nine of us');
    await pressButton(mira, 'Draft my plan');
    await mira.page.getByRole('radio', { name: /^Fri / }).first().click();
    await mira.page.getByRole('radio', { name: 'Find a place' }).click();
    await mira.page.getByLabel('Search for a town or city').fill('Munich');
    await pressButton(mira, 'Munich, Bavaria, Germany');
    await pressButton(mira, 'Continue');
    await expect(mira.page.getByRole('heading', { name: 'Munich to Interlaken' })).toBeVisible();
    await expect(getVisibleText(mira, /^Fri .* – Wed .* · 9 people$/)).toBeVisible();
  });

  await test.step('she uses the draft, and eight people join by her link', async () => {
    await pressButton(mira, 'Use draft');
    await pressButton(mira, 'Create event');
    const invitePath = await createInviteLink(mira);

    await leo.openApp(invitePath);
    await pressButton(leo, 'Join event');
    await expect(getVisibleText(mira, '2 going')).toBeVisible();
    const token = invitePath.replace('/join/', '');
    for (const member of apiMembers) await member.api.post(`/invites/${token}/accept`);
    await expect(getVisibleText(leo, '9 going')).toBeVisible();
    [event] = (await leoUser.api.get('/events')).items;
  });

  await test.step('they vote in a poll, Leo without a signal', async () => {
    for (const phone of [mira, leo]) await pressButton(phone, /^Chat/);
    await mira.page
      .getByRole('textbox', { name: 'Message' })
      .fill('Lindau first?\nLake first\nKeep the order');
    await pressButton(mira, /^Send( poll)?$/);
    const leoOption = leo.page.getByRole('radio', { name: /^Lake first/ });
    await expect(leoOption).toBeVisible();
    await leo.goOffline();
    await leoOption.click();
    await sendMessage(leo, 'In a tunnel, but I voted');

    const { items } = await leoUser.api.get(`/chats/${event.chatId}/messages`);
    const poll = items.find(({ kind }) => kind === 'poll');
    for (const [index, member] of apiMembers.entries()) {
      const optionIds = [poll.payload.options[index < 5 ? 0 : 1].id];
      await member.api.put(`/messages/${poll.id}/vote`, { optionIds });
    }
    await leo.goOnline();
    for (const { page } of [mira, leo]) {
      await expect(page.getByRole('radio', { name: 'Lake first, 6 votes' })).toBeVisible();
      await expect(page.getByRole('radio', { name: 'Keep the order, 2 votes' })).toBeVisible();
    }
  });

  await test.step('Mira moves Lindau up', async () => {
    await pressButton(mira, 'Back');
    await pressButton(mira, 'Edit plan');
    await pressButton(mira, /^Lindau/);
    await pressButton(mira, 'Move up');
    await pressButton(mira, 'Save changes');
    await expect(getVisibleText(leo, 'Mira changed the itinerary')).toBeVisible();
    const { days } = await leoUser.api.get(`/events/${event.id}/plan`);
    expect(days[0].stops.slice(0, 2).map(({ label }) => label)).toEqual(['Munich', 'Lindau']);
  });

  await test.step('Mira pays in euros, and the response is lost', async () => {
    await pressButton(leo, 'Back');
    await leo.goOffline();
    await pressButton(mira, 'Expenses');
    const { droppedStatus } = await mira.dropNextResponse('POST /events/*/expenses');
    await addExpense(mira, 'Diesel', '90');
    expect(await droppedStatus).toBe(200);
  });

  await test.step('Leo pays twice in francs while offline, and restarts the app', async () => {
    const conversionSwitch = leo.page.getByRole('switch', { name: 'Convert to EUR' });
    await pressButton(leo, 'Expenses');
    await fillExpenseInFrancs(leo, 'Fondue', '270');
    await expect(conversionSwitch).not.toBeChecked();
    await pressButton(leo, 'Save expense');
    await fillExpenseInFrancs(leo, 'Hostel', '450');
    await conversionSwitch.click();
    await leo.page.getByLabel('1 CHF in EUR').fill('1,08');
    await pressButton(leo, 'Save expense');
    await expect(getVisibleText(leo, 'Waiting to send')).toHaveCount(2);

    await leo.restartApp();
    await pressButton(leo, /Munich to Interlaken/);
    await pressButton(leo, 'Expenses');
    await expect(getVisibleText(leo, 'Waiting to send')).toHaveCount(2);
    await leo.goOnline();
  });

  await test.step('everyone has the same balances and the same chat', async () => {
    await expect(leo.page.getByRole('button', { name: 'You +€422.00' })).toBeVisible();
    await expect(getVisibleText(leo, "You're owed CHF 240.00")).toBeVisible();
    await expect(mira.page.getByRole('button', { name: 'You +€26.00' })).toBeVisible();
    await expect(getVisibleText(mira, 'You owe CHF 30.00')).toBeVisible();
    for (const member of apiMembers) {
      const { balances } = await member.api.get(`/events/${event.id}/balances`);
      const ownBalances = balances
        .filter(({ userId }) => userId === member.id)
        .map(({ currency, amountMinor }) => [currency, amountMinor]);
      expect(Object.fromEntries(ownBalances)).toEqual({ EUR: -6400, CHF: -3000 });
    }

    const expectedLines = [
      /^In a tunnel, but I voted/,
      /added Diesel · €90\.00$/,
      /added Fondue · CHF\s270\.00$/,
      /added Hostel · €486\.00$/,
    ];
    for (const phone of [mira, leo]) {
      await pressButton(phone, 'Back');
      await pressButton(phone, /^Chat/);
      for (const line of expectedLines) await expect(getVisibleText(phone, line)).toHaveCount(1);
      await pressButton(phone, 'Back');
      await pressButton(phone, 'Expenses');
    }
  });

  await test.step('they settle up', async () => {
    for (const phone of [mira, leo]) await pressButton(phone, 'Settle up');
    await pressButton(mira, 'Mark as paid');
    await pressButton(mira, 'Save payment');
    await pressButton(leo, 'Confirm');

    const listTransfers = async () =>
      (await leoUser.api.get(`/events/${event.id}/balances`)).transfers;
    await expect.poll(listTransfers).toHaveLength(15);
    for (const transfer of await listTransfers()) {
      const sender = apiMembers.find(({ id }) => id === transfer.fromId);
      const payment = { ...transfer, id: randomUUID(), status: 'paid' };
      await sender.api.post(`/events/${event.id}/settlements`, payment);
      if (transfer.toId === leoUser.id)
        await leoUser.api.patch(`/settlements/${payment.id}`, { status: 'confirmed' });
    }
    await pressButton(mira, 'Confirm');
    for (const phone of [mira, leo])
      await expect(getVisibleText(phone, 'All settled up')).toBeVisible();
  });
});
