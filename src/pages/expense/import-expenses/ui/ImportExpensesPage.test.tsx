import { screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';

const HEADER = 'Date,Description,Category,Cost,Currency,Mira Koch,Oma';

async function chooseFile(row) {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  const { device } = await renderApp({ user: organiser, path: `/events/${event.id}/expenses` });
  const { buffer } = Uint8Array.from(Buffer.from(`${HEADER}\n${row}`));
  device.documentPicker.pickDocument.mockResolvedValue({
    fileName: 'flat.csv',
    byteCount: buffer.byteLength,
    readBytes: async () => buffer,
  });
  await pressButton('Import from Splitwise');
  await pressButton('Choose a file');
}

it('imports a file with a matched member and a new guest', async () => {
  await chooseFile('2026-03-01,Cake,General,9.00,EUR,4.50,-4.50');
  await screen.findByRole('button', { name: 'Mira Koch is You' });

  await pressButton('Import');

  expect(await screen.findByText('you lent €4.50')).toBeOnTheScreen();
  expect(await screen.findByText('Oma')).toBeOnTheScreen();
});

it('names a bad row', async () => {
  await chooseFile('2026-03-01,Cake,General,9.00,EUR,4.50,-4.00');

  expect(
    await screen.findByText("Row 2: the people's amounts don't add up to zero."),
  ).toBeOnTheScreen();
});
