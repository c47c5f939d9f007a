import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, pressButton, renderApp } from '@test/support';
import { createStaffUser, submitTestVerification } from '@test/support/staff';

// Every test file shares the staff queues, so each test finds its own entry by a unique name.

async function openRequest() {
  const [applicant, staff] = await Promise.all([createTestUser('Sofia'), createStaffUser()]);
  const legalName = randomUUID();
  await submitTestVerification(applicant, legalName);
  await renderApp({ user: staff, path: '/staff' });
  fireEvent.press(await screen.findByText(legalName));
  return applicant;
}

it('approves a request', async () => {
  const applicant = await openRequest();

  await pressButton('Approve');
  await pressButton('Verify organiser');

  await screen.findByText('Organiser verified');
  expect(await applicant.api.get('/me')).toMatchObject({ verification: 'verified' });
});

it('rejects a request with a reason', async () => {
  const applicant = await openRequest();
  await pressButton('Reject');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Blurred');

  await pressButton('Reject request');

  await screen.findByText('Request rejected');
  expect(await applicant.api.get('/me/verification')).toMatchObject({
    latestRequest: { rejectionReason: 'Blurred' },
  });
});

it('fills in a preset rejection reason', async () => {
  await openRequest();
  await pressButton('Reject');

  await pressButton('Expired');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(/^The document has expired/);
});

it("offers no decision on the user's own request", async () => {
  const staff = await createStaffUser();
  const requestId = await submitTestVerification(staff);

  await renderApp({ user: staff, path: `/staff/verification/${requestId}` });

  expect(await screen.findByText(/Another member of staff/)).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
});

it('removes a reported message', async () => {
  const senderName = randomUUID();
  const { event, organiser, members } = await createTestEvent({ memberNames: [senderName] });
  const messagesPath = `/chats/${event.chatId}/messages`;
  const { id } = await members[0].api.post(messagesPath, {
    id: randomUUID(),
    kind: 'text',
    body: 'Buy followers',
  });
  await organiser.api.post(`/messages/${id}/reports`, { reason: 'spam' });
  await renderApp({ user: await createStaffUser(), path: '/staff' });
  fireEvent.press(await screen.findByRole('radio', { name: /^Reports/ }));

  await pressButton(`Remove message from ${senderName}`);
  await pressButton('Remove for everyone');

  await screen.findByText('Message removed');
  expect(JSON.stringify(await organiser.api.get(messagesPath))).not.toContain('Buy followers');
});
