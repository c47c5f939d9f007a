import { expect, getDemoUser, test } from '../support';
import { captureQueryStates } from '../support/query-states';

test('staff review', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('staff') });
  const { page, capture } = phone;
  await captureQueryStates(phone, {
    name: 'staff-verifications',
    path: '/staff',
    requests: ['GET /staff/verification-requests'],
    expectedText: 'Tomás Ferreira Lima',
  });

  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(page.getByText('Reported messages')).toBeVisible();
  await capture('staff-reports');

  await page.getByRole('radio', { name: 'Verification' }).click();
  await page.getByText('Tomás Ferreira Lima').click();
  await expect(page.getByRole('img', { name: 'ID document' })).toBeVisible();
  await capture('staff-verification');

  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Hard to read' }).click();
  await capture('staff-rejection');
});

test('staff review with an empty queue', async ({ createPhone }) => {
  const { page, capture, openApp } = await createPhone({ user: getDemoUser('staff') });
  await page.route('**/staff/verification-requests*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openApp('/staff');
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await capture('staff-verifications-empty');
});
