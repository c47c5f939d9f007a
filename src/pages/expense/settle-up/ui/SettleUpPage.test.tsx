import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getGetSettlementPlanQueryKey, queryClient } from '@/shared/api';
import { pressButton, renderApp } from '@test/support';
import { createTestLedger, createTestPayment } from '@test/support/test-expense';

function openSettleUp(user, event) {
  return renderApp({ user, path: `/events/${event.id}/settle-up` });
}

it('proposes the rest after a part payment', async () => {
  const { event, jonas } = await createTestLedger();
  await openSettleUp(jonas, event);

  await pressButton('Mark as paid');
  fireEvent.changeText(screen.getByLabelText('Amount in EUR'), '10');
  await pressButton('Save payment');

  expect(await screen.findByText('Paid, not confirmed yet')).toBeOnTheScreen();
  expect(await screen.findByText('€20.00')).toBeOnTheScreen();
});

it('lets the recipient dispute a payment', async () => {
  const { event, mira, jonas } = await createTestLedger();
  await createTestPayment(event, jonas, mira);
  await openSettleUp(mira, event);

  await pressButton('Not received');
  await pressButton('Dispute payment');

  expect(await screen.findByText('Disputed')).toBeOnTheScreen();
});

it('lets the sender withdraw a disputed payment', async () => {
  const { event, mira, jonas } = await createTestLedger();
  const { id } = await createTestPayment(event, jonas, mira);
  await mira.api.patch(`/settlements/${id}`, { status: 'disputed' });
  await openSettleUp(jonas, event);

  await pressButton('Withdraw');
  await pressButton('Withdraw payment');

  await waitFor(() => expect(screen.queryByText('Disputed')).not.toBeOnTheScreen());
});

it('opens offline without having been opened before', async () => {
  const { event, jonas } = await createTestLedger();
  const app = await renderApp({ user: jonas });
  await waitFor(() => {
    expect(queryClient.getQueryData(getGetSettlementPlanQueryKey(event.id))).toBeDefined();
    expect(queryClient.isFetching()).toBe(0);
  });
  await app.setOnline(false);

  await app.restart(`/events/${event.id}/settle-up`);

  expect(await screen.findByText('You pay Mira')).toBeOnTheScreen();
});

it('says that a payment needs a connection and keeps its amount', async () => {
  const { event, jonas } = await createTestLedger();
  const app = await openSettleUp(jonas, event);
  await pressButton('Mark as paid');
  fireEvent.changeText(screen.getByLabelText('Amount in EUR'), '10');
  await app.setOnline(false);

  await pressButton('Save payment');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in EUR')).toHaveDisplayValue('10');
});
