import { expect, getDemoUser, test } from '../support';

test('staff review', async ({ openPhone }) => {
  const { page, capture } = await openPhone({ user: getDemoUser('staff'), path: '/staff' });
  await expect(page.getByText('Tomás Ferreira Lima')).toBeVisible();
  await capture('staff-verifications');

  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(page.getByText('Spam or a scam')).toBeVisible();
  await capture('staff-reports');

  await page.getByRole('radio', { name: 'Verification' }).click();
  await page.getByText('Tomás Ferreira Lima').click();
  await expect(page.getByRole('img', { name: 'ID document' })).toBeVisible();
  await capture('staff-verification');

  await page.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('button', { name: 'Reject request' })).toBeInViewport({ ratio: 1 });
  await capture('staff-rejection');
});
