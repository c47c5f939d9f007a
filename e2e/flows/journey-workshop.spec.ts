import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import {
  createInviteLink,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  signUp,
  test,
} from '../support';

/** The Saturdays start in May of next year, so that they share a month and are never in the past. */
const FIRST_SATURDAY = dayjs().add(1, 'year').month(4).date(1).day(6);

function getSaturday(weekIndex) {
  return FIRST_SATURDAY.add(weekIndex, 'week');
}

function formatDayChips(weekIndexes) {
  return weekIndexes.map((weekIndex) => getSaturday(weekIndex).format('[Sat] D'));
}

function getDayChips({ page }) {
  return page.getByRole('radio', { name: /^Day \d/ });
}

test('a paid workshop on three Saturdays, with a refund', async ({ openPhone }) => {
  test.slow();
  const [staff, leoUser, priya] = await Promise.all(['Sam', 'Leo', 'Priya'].map(createTestUser));
  await staff.api.put(`/dev/staff/${staff.email}`);
  // Repeated runs share the staff queue.
  const legalName = `Sofia Conti ${randomUUID().slice(0, 4)}`;
  const sofia = await openPhone();

  await test.step('Sofia signs up and describes the workshop', async () => {
    await signUp(sofia, 'Sofia');
    await pressButton(sofia, 'Plan with assistant');
    const startDate = FIRST_SATURDAY.format('D MMMM YYYY');
    await sofia.page
      .getByLabel('Describe your plan')
      .fill(
        `Pottery workshop in Munich on three Saturdays from ${startDate}, 10 to 4, for 8 people`,
      );
    await pressButton(sofia, 'Draft my plan');
    await expect(getDayChips(sofia)).toHaveText(formatDayChips([0, 1, 2]));
  });

  await test.step('the paid event stays a draft until she is verified', async () => {
    await pressButton(sofia, 'Use draft');
    await sofia.page.getByRole('switch', { name: /Paid event/ }).click();
    await sofia.page.getByLabel('Price per person').fill('120');
    await pressButton(sofia, 'Create event');
    await expect(sofia.page.getByRole('dialog', { name: 'Verify to publish' })).toBeVisible();
  });

  await test.step('she requests verification', async () => {
    sofia.page.once('filechooser', (chooser) => chooser.setFiles('test/fixtures/photo.jpg'));
    await pressButton(sofia, 'Get verified');
    await sofia.page.getByLabel('Legal name').fill(legalName);
    await sofia.page.getByLabel('Payout note').fill('Cash at the studio');
    await pressButton(sofia, 'Choose a photo');
    await expect(sofia.page.getByRole('img', { name: 'ID document' })).toBeVisible();
    await pressButton(sofia, 'Send for review');
    await expect(getVisibleText(sofia, 'In review')).toBeVisible();
  });

  await test.step('staff approve her request', async () => {
    const sam = await openPhone({ user: staff, path: '/profile' });
    await pressButton(sam, /^Staff review/);
    await getVisibleText(sam, legalName).click();
    await pressButton(sam, 'Approve');
    await pressButton(sam, 'Verify organiser');
    await expect(sofia.page.getByRole('heading', { name: "You're verified" })).toBeVisible();
  });

  const invitePath = await test.step('she publishes the draft and creates a link', async () => {
    await pressButton(sofia, /^Pottery workshop/);
    await pressButton(sofia, 'Publish');
    await expect(getVisibleText(sofia, /^In \d+ days$/)).toBeVisible();
    return createInviteLink(sofia);
  });
  const leo = await openPhone({ user: leoUser, path: invitePath });

  await test.step('Leo and Priya join', async () => {
    await expect(getVisibleText(leo, '3 sessions')).toBeVisible();
    await expect(getVisibleText(leo, '€120.00 per person')).toBeVisible();
    await pressButton(leo, 'Join event');
    await expect(getVisibleText(leo, '€120.00 to pay')).toBeVisible();
    await priya.api.post(`${invitePath.replace('/join/', '/invites/')}/accept`);
  });

  await test.step('Sofia records both fees', async () => {
    await pressButton(sofia, /^3 going/);
    await expect(getVisibleText(sofia, '€240.00 outstanding')).toBeVisible();
    await pressButton(sofia, 'Mark paid: Leo');
    await pressButton(sofia, 'Mark paid: Priya');
    await expect(getVisibleText(sofia, 'Nothing outstanding')).toBeVisible();
    await expect(getVisibleText(leo, '€120.00 paid')).toBeVisible();
    await pressButton(sofia, 'Back');
  });

  await test.step('she changes an agenda item and moves the last Saturday', async () => {
    await pressButton(sofia, 'Edit plan');
    await pressButton(sofia, /^Lunch/);
    await sofia.page.getByLabel('Topic').fill('Lunch in the courtyard');
    await getDayChips(sofia).last().click();
    await pressButton(sofia, /^Day 3/);
    await sofia.page.getByTestId('date-picker').fill(getSaturday(3).format('YYYY-MM-DD'));
    await pressButton(sofia, 'Done');
    await pressButton(sofia, 'Save changes');
    await expect(getDayChips(leo)).toHaveText(formatDayChips([0, 1, 3]));
    await expect(getVisibleText(leo, 'Lunch in the courtyard')).toBeVisible();
    await expect(
      getVisibleText(leo, getSaturday(3).format('[Sat] D [May] YYYY, [16:00]')),
    ).toBeVisible();
  });

  await test.step("she starts Leo's refund", async () => {
    await pressButton(sofia, /^3 going/);
    await pressButton(sofia, /^Leo/);
    await pressButton(sofia, 'Refund');
    await sofia.page.getByLabel('Refund amount').fill('100');
    await pressButton(sofia, 'Start refund');
    await expect(getVisibleText(sofia, '€100.00 to refund')).toBeVisible();
    await expect(getVisibleText(leo, 'Refund pending')).toBeVisible();
  });

  await test.step('completing the refund removes him', async () => {
    await pressButton(sofia, /^Leo/);
    await pressButton(sofia, 'Mark as refunded');
    await pressButton(sofia, 'Refund sent');
    await expect(getVisibleText(sofia, 'Removed · €100.00 returned')).toBeVisible();
    await expect(getVisibleText(sofia, '€140.00')).toBeVisible();
    await expect(getVisibleText(leo, "You're no longer going")).toBeVisible();
  });

  await test.step('Leo still finds his refund on the Events tab', async () => {
    await pressButton(leo, 'Back');
    await expect(getVisibleText(leo, 'Fees and refunds')).toBeVisible();
    await expect(getVisibleText(leo, '€100.00 returned')).toBeVisible();
  });
});
