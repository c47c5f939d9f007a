import { createStaffUser, submitTestVerification } from './staff';
import { createTestEvent } from './test-api';

/** As `createTestEvent`, with a verified organiser and a price of EUR 50. */
export async function createPaidTestEvent({ amountPaidMinor = 5000 } = {}) {
  const { event, organiser, members } = await createTestEvent();
  const staff = await createStaffUser();
  const requestId = await submitTestVerification(organiser);
  await staff.api.post(`/staff/verification-requests/${requestId}/decision`, {
    status: 'verified',
  });

  const path = `/events/${event.id}`;
  const paidEvent = await organiser.api.patch(path, { isPaid: true, priceMinor: 5000 });
  await organiser.api.put(`${path}/participants/${members[0].id}/payment`, { amountPaidMinor });
  return { event: paidEvent, organiser, members };
}
