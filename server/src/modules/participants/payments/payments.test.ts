import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../../test/support/test-event.ts';
import {
  getParticipantPath,
  getTestParticipant,
  putPayment,
  putRefund,
  putRole,
} from '../../../../test/support/test-participants.ts';
import { startTestServer, waitForJobs } from '../../../../test/support/test-server.ts';

const server = await startTestServer();

/** The price is 5000, and `member` has paid it. */
async function createPaidEvent(memberCount = 1) {
  const testEvent = await createTestEvent(server, { isPaid: true, priceMinor: 5000, memberCount });
  const {
    event,
    organiser,
    members: [member],
  } = testEvent;
  await putPayment(organiser, event, member, 5000).expect(204);
  return {
    ...testEvent,
    member,
    refundMember: (amountMinor, status) => putRefund(organiser, event, member, amountMinor, status),
    getMember: () => getTestParticipant(organiser, event, member),
  };
}

describe('entry fees', () => {
  it('totals what is collected, outstanding and to be refunded', async () => {
    const { event, organiser, members, refundMember } = await createPaidEvent(4);
    await putPayment(organiser, event, members[1], 2000).expect(204);
    await putPayment(organiser, event, members[2], 5000).expect(204);
    await putRefund(organiser, event, members[2], 1500, 'refundPending').expect(204);
    await refundMember(4000, 'refundPending').expect(204);
    await refundMember(4000, 'refunded').expect(204);

    const { body } = await organiser.api.get(`/events/${event.id}/fee-totals`).expect(200);

    expect(body).toEqual({
      collectedMinor: 8000,
      outstandingMinor: 8000,
      refundPendingMinor: 1500,
    });
  });

  it('keeps fees outside the expense ledger', async () => {
    const { event, organiser } = await createPaidEvent();

    const { body } = await organiser.api.get(`/events/${event.id}/balances`).expect(200);

    expect(body.balances.filter((balance) => balance.amountMinor !== 0)).toEqual([]);
  });

  it('clears a record with the amount 0', async () => {
    const { event, organiser, member, getMember } = await createPaidEvent();

    await putPayment(organiser, event, member, 0).expect(204);

    expect(await getMember()).toMatchObject({ paymentStatus: 'none', amountPaidMinor: 0 });
  });

  it('returns 403 when a member records a fee, refunds or reads the totals', async () => {
    const { event, member } = await createPaidEvent();

    const responses = await Promise.all([
      putPayment(member, event, member, 9000),
      putRefund(member, event, member, 5000, 'refundPending'),
      member.api.get(`/events/${event.id}/fee-totals`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  it('returns 409 for a fee in a free event', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    const { body } = await putPayment(organiser, event, members[0], 5000).expect(409);

    expect(body.code).toBe('event_not_paid');
  });

  it.each([{ isPaid: false }, { currency: 'JPY' }])(
    'refuses %j while a fee is recorded',
    async (changes) => {
      const { event, organiser } = await createPaidEvent();

      const { body } = await organiser.api.patch(`/events/${event.id}`).send(changes).expect(409);

      expect(body.code).toBe('fees_recorded');
    },
  );

  it('removes a participant who paid nothing directly', async () => {
    const { event, organiser, members } = await createPaidEvent(2);

    await organiser.api.delete(getParticipantPath(event, members[1])).expect(204);

    expect((await getTestParticipant(organiser, event, members[1])).status).toBe('removed');
  });
});

describe('refunds', () => {
  it('acceptance 6: moves to refundPending, then to refunded and removed', async () => {
    const { refundMember, getMember } = await createPaidEvent();

    await refundMember(5000, 'refundPending').expect(204);
    expect(await getMember()).toMatchObject({ paymentStatus: 'refundPending', status: 'active' });

    await refundMember(5000, 'refunded').expect(204);
    expect(await getMember()).toMatchObject({ paymentStatus: 'refunded', status: 'removed' });
  });

  it('returns 422 for more than amountPaidMinor', async () => {
    const { refundMember } = await createPaidEvent();

    const { body } = await refundMember(5001, 'refundPending').expect(422);

    expect(body.code).toBe('refund_exceeds_payment');
  });

  it('returns 409 when refundPending is skipped', async () => {
    const { refundMember } = await createPaidEvent();

    const { body } = await refundMember(5000, 'refunded').expect(409);

    expect(body.code).toBe('payment_status_conflict');
  });

  it('sends one push for a refund that is sent twice', async () => {
    const { member, refundMember } = await createPaidEvent();

    await refundMember(5000, 'refundPending').expect(204);
    await refundMember(5000, 'refundPending').expect(204);

    await waitForJobs(server);
    expect(server.pushGateway.listPushes(member.id)).toMatchObject([{ data: { type: 'refund' } }]);
  });

  it('returns to paid when a pending refund is withdrawn', async () => {
    const { event, organiser, member, refundMember, getMember } = await createPaidEvent();
    await refundMember(5000, 'refundPending').expect(204);

    await organiser.api.delete(`${getParticipantPath(event, member)}/refund`).expect(204);

    expect(await getMember()).toMatchObject({ paymentStatus: 'paid', refundAmountMinor: 0 });
  });

  it('shows the person their status after the removal', async () => {
    const { event, member, refundMember } = await createPaidEvent();
    await refundMember(3000, 'refundPending').expect(204);
    await refundMember(3000, 'refunded').expect(204);

    const { body } = await member.api.get('/me/former-payments').expect(200);

    expect(body.items).toMatchObject([
      { eventId: event.id, paymentStatus: 'refunded', refundAmountMinor: 3000 },
    ]);
  });

  it('refunds someone who has left', async () => {
    const { event, member, refundMember, getMember } = await createPaidEvent();
    await member.api.delete(getParticipantPath(event, member)).expect(204);

    await refundMember(5000, 'refundPending').expect(204);

    expect(await getMember()).toMatchObject({ paymentStatus: 'refundPending', status: 'removed' });
  });

  it('counts the unrefunded part as paid after a readmission', async () => {
    const { event, organiser, member, refundMember, getMember } = await createPaidEvent();
    await refundMember(3000, 'refundPending').expect(204);
    await refundMember(3000, 'refunded').expect(204);

    await organiser.api.post(`${getParticipantPath(event, member)}/readmit`).expect(204);

    expect(await getMember()).toMatchObject({ paymentStatus: 'paid', amountPaidMinor: 2000 });
  });

  it("hides another participant's payment from a co-organiser", async () => {
    const { event, organiser, members } = await createPaidEvent(2);
    await putRole(organiser, event, members[1], 'coOrganiser').expect(204);

    const participant = await getTestParticipant(members[1], event, members[0]);

    expect(participant).not.toHaveProperty('paymentStatus');
  });

  it('makes every paid participant refundPending when the event is cancelled', async () => {
    const { event, organiser } = await createPaidEvent(2);

    await organiser.api.patch(`/events/${event.id}`).send({ status: 'cancelled' }).expect(200);

    const { body } = await organiser.api.get(`/events/${event.id}/participants`).expect(200);
    expect(body.items).toMatchObject([
      { paymentStatus: 'none' },
      { paymentStatus: 'refundPending', refundAmountMinor: 5000 },
      { paymentStatus: 'none' },
    ]);
  });
});
