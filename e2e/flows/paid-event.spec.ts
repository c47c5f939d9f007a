import {
  createTestInvite,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
} from '../support';

test('an organiser gets verified, runs a paid event and refunds a member', async ({
  openPhone,
}) => {
  test.slow();
  const [organiser, member, staff] = await Promise.all(['Sofia', 'Leo', 'Sam'].map(createTestUser));
  await staff.api.put(`/dev/staff/${staff.email}`);
  const sofia = await openPhone({ user: organiser });

  await test.step('publishing a paid event is blocked until Sofia is verified', async () => {
    await pressButton(sofia, 'Create');
    await sofia.page.getByRole('textbox', { name: 'Title' }).fill('Pottery class');
    await pressButton(sofia, /^Starting from/);
    await sofia.page.getByLabel('Search for a town or city').fill('Munich');
    await pressButton(sofia, 'Munich, Bavaria, Germany');
    await sofia.page.getByRole('switch', { name: /Paid event/ }).click();
    await sofia.page.getByLabel('Price per person').fill('40');
    await pressButton(sofia, 'Create event');
    await expect(sofia.page.getByRole('dialog', { name: 'Verify to publish' })).toBeVisible();
  });

  await test.step('she requests verification', async () => {
    sofia.page.on('filechooser', (chooser) => chooser.setFiles('test/fixtures/photo.jpg'));
    await pressButton(sofia, 'Get verified');
    await sofia.page.getByLabel('Legal name').fill('Sofia Conti');
    await sofia.page.getByLabel('Payout note').fill('Cash at the studio');
    await pressButton(sofia, 'Choose a photo');
    await expect(sofia.page.getByRole('img', { name: 'ID document' })).toBeVisible();
    await pressButton(sofia, 'Send for review');
    await expect(getVisibleText(sofia, 'In review')).toBeVisible();
  });

  await test.step('staff approve her, and she publishes the draft', async () => {
    const sam = await openPhone({ user: staff, path: '/profile' });
    await pressButton(sam, /^Staff review/);
    await pressButton(sam, /^Sofia Conti/);
    await pressButton(sam, 'Approve');
    await pressButton(sam, 'Verify organiser');
    await expect(getVisibleText(sofia, "You're verified")).toBeVisible();
    await pressButton(sofia, 'Back');
    await pressButton(sofia, 'Publish');
    await expect(getVisibleText(sofia, /^Published\./)).toBeVisible();
  });

  const {
    items: [event],
  } = await organiser.api.get('/events');
  const invite = await createTestInvite(organiser, event.id);
  await member.api.post(`/invites/${invite.token}/accept`);
  const leo = await openPhone({ user: member, path: `/events/${event.id}` });

  await test.step("she records Leo's fee and starts a refund", async () => {
    await pressButton(sofia, 'Manage');
    await pressButton(sofia, /^Leo/);
    await pressButton(sofia, 'Record payment');
    await sofia.page.getByLabel('Amount paid').fill('40');
    await pressButton(sofia, 'Save');
    await pressButton(sofia, /^Leo/);
    await pressButton(sofia, 'Refund');
    await pressButton(sofia, 'Start refund');
    await expect(getVisibleText(leo, 'Refund pending')).toBeVisible();
  });

  await test.step('completing the refund removes him', async () => {
    await pressButton(sofia, /^Leo/);
    await pressButton(sofia, 'Mark as refunded');
    await pressButton(sofia, 'Refund sent');
    await expect(getVisibleText(sofia, 'No longer going')).toBeVisible();
    await expect(getVisibleText(leo, "You're no longer going")).toBeVisible();
    await expect(getVisibleText(leo, 'Refunded')).toBeVisible();
  });
});
