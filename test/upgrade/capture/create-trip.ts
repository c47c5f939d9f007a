import { randomUUID } from 'node:crypto';

import { PHOTO_ASSET } from '../../fakes/media';
import { postTestMedia } from '../../support/media';
import { createTestChat } from '../../support/test-chat';
import { createTestExpense, createTestPayment } from '../../support/test-expense';
import { sendTestPing } from '../../support/test-location';

const STOP = { label: 'Dachau', lat: 48.26, lng: 11.434, kind: 'overnight', time: '15:00' };
const POLL = {
  question: 'Lunch?',
  options: [
    { id: 'pizza', text: 'Pizza' },
    { id: 'sushi', text: 'Sushi' },
  ],
  multi: false,
};

async function createMessages({ event, mira, jonas, postMessage }) {
  await postMessage(jonas, 'The hut code is 4711');
  await postMessage(mira, 'We leave at 8');
  await postMessage(mira, 'Wrong chat');
  await postMessage(jonas, '', { kind: 'poll', payload: POLL });
  await postMessage(jonas, 'Packing', {
    kind: 'checklist',
    payload: { items: [{ id: 'tent', text: 'Tent' }] },
  });
  await postTestMedia(jonas, event, PHOTO_ASSET, 'Our car');
}

async function createLedger({ event, mira, jonas }) {
  const createExpense = (shareMinor, fields) =>
    createTestExpense(
      event,
      mira,
      { [mira.id]: shareMinor, [jonas.id]: shareMinor },
      { splitMode: 'equal', ...fields },
    );
  await createExpense(4500, { title: 'Groceries' });
  await createExpense(1000, { title: 'Tolls' });
  await createExpense(500, { title: 'Parking' });
  await createTestPayment(event, jonas, mira);
}

/** Creates the server data of Mira and Jonas's trip, which stays in progress until 2099. */
export async function createTrip() {
  const trip = await createTestChat({
    endAt: '2099-01-01T00:00:00Z',
    plan: { days: [{ dayOffset: 0, startTime: '09:00', stops: [STOP], notes: '' }], agenda: [] },
  });
  const { event, mira, jonas } = trip;
  await createLedger(trip);
  await createMessages(trip);
  await mira.api.post('/groups', { id: randomUUID(), name: 'Climbers', memberIds: [jonas.id] });
  await sendTestPing(jonas, event, { ageS: 60, lng: 12 });
  await sendTestPing(jonas, event, { ageS: 30, lng: 12.01 });
  return trip;
}
