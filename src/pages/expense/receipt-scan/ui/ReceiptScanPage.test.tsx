import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/shared/navigation';
import { createFakeDevice, pressButton, renderApp } from '@test/support';
import { createTestLedger } from '@test/support/test-expense';

const OCR_WAIT_OPTIONS = { timeout: 60_000 };

async function openScanner(device) {
  const { mira, path } = await createTestLedger();
  const app = await renderApp({ user: mira, path, device });
  await screen.findByText('Groceries');
  await pressButton('Scan a receipt');
  return { app, mira, path };
}

it('fills the form with the total and the date of the photo', async () => {
  await openScanner();

  await pressButton('Take photo');
  await screen.findByDisplayValue('86.40', {}, OCR_WAIT_OPTIONS);
  await pressButton('Continue');

  expect(await screen.findByText('Adds up to €86.40')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Date, Fri 3 Jul/ })).toBeOnTheScreen();
});

it('asks for the total when a library photo has none', async () => {
  await openScanner();

  await pressButton('Choose a photo');

  expect(await screen.findByText(/couldn't find a total/, {}, OCR_WAIT_OPTIONS)).toBeOnTheScreen();
});

it('offers manual entry when the camera is denied', async () => {
  const device = createFakeDevice();
  device.getCamera().requestPermission.mockResolvedValue(false);
  await openScanner(device);
  await screen.findByText('Allow the camera to scan receipts');

  await pressButton('Enter manually');

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

describe('with an expense open for editing', () => {
  async function openEditForm() {
    const { event, expense, mira } = await createTestLedger();
    await renderApp({
      user: mira,
      path: `/events/${event.id}/expense-form?expenseId=${expense.id}`,
    });
    await screen.findByDisplayValue('Groceries');
    return event;
  }

  it('returns to the form that opened the scanner', async () => {
    await openEditForm();
    await pressButton('Scan a receipt');

    await pressButton('Enter manually');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Groceries');
  });

  it('opens a new form if a later screen opened the scanner', async () => {
    const event = await openEditForm();
    act(() => navigationRef.navigate('Expenses', { eventId: event.id }));
    await screen.findByText(/^Group total/);
    await pressButton('Scan a receipt');

    await pressButton('Enter manually');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

it('takes a typed total while offline and uploads the photo after a restart', async () => {
  const { app, mira, path } = await openScanner();
  await app.setOnline(false);
  await pressButton('Take photo');
  fireEvent.changeText(await screen.findByLabelText('Total in EUR'), '30');
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dinner');
  await pressButton('Save expense');
  await screen.findByText('Waiting to send');

  await app.restart();
  await app.setOnline(true);
  await screen.findByText('Group total €120.00');

  const { items } = await mira.api.get(path);
  await expect(mira.api.get(`/media/${items[0].receiptKey}`)).resolves.toBeTruthy();
});
