import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestUser, pressButton, renderApp } from '@test/support';
import { createStaffUser, submitTestVerification } from '@test/support/staff';

async function renderForm() {
  const app = await renderApp({ user: await createTestUser('Sofia'), path: '/verification' });
  await screen.findByLabelText('Legal name');
  return app;
}

async function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Legal name'), 'Sofia Conti');
  fireEvent.changeText(screen.getByLabelText('Payout note'), 'Cash');
  await pressButton('Choose a photo');
  await screen.findByLabelText('ID document');
}

it('names each missing field', async () => {
  await renderForm();

  await pressButton('Send for review');

  await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(3));
});

it("sends the request, and deletes the phone's copy of the document", async () => {
  const { device } = await renderForm();
  await fillForm();

  await pressButton('Send for review');

  expect(await screen.findByText("We're checking your details")).toBeOnTheScreen();
  await waitFor(async () => expect(await device.localFiles.listFileNames()).toEqual([]));
});

it('keeps the input when the request fails', async () => {
  const app = await renderForm();
  await fillForm();
  await app.setOnline(false);

  await pressButton('Send for review');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sofia Conti');
});

it('shows a rejection live, with its reason and the earlier details', async () => {
  const [user, staff] = await Promise.all([createTestUser('Sofia'), createStaffUser()]);
  const requestId = await submitTestVerification(user);
  await renderApp({ user, path: '/verification' });
  await screen.findByText("We're checking your details");

  await staff.api.post(`/staff/verification-requests/${requestId}/decision`, {
    status: 'rejected',
    rejectionReason: 'The photo is blurred.',
  });

  expect(await screen.findByText(/The photo is blurred/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sofia Conti');
});
