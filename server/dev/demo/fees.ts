import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../src/context.ts';
import { NOW } from '../../src/db/columns.ts';
import { participants } from '../../src/db/tables/events.ts';
import demo from './demo.json' with { type: 'json' };

const PAID = { paymentStatus: 'paid', amountPaidMinor: 12_000 } as const;

/** Priya has paid, Leo's refund is pending, and Sofia has not paid. */
const PAYMENTS = [
  { joinIndex: 1, ...PAID },
  { joinIndex: 2, ...PAID, paymentStatus: 'refundPending', refundAmountMinor: 10_000 },
  { joinIndex: 4, ...PAID },
  { joinIndex: 5, ...PAID, amountPaidMinor: 6000 },
  { joinIndex: 6, ...PAID },
] as const;

export async function seedFees({ db }: ServerContext): Promise<void> {
  const eventId = demo.events.workshop.id;
  for (const { joinIndex, ...payment } of PAYMENTS) {
    await db
      .update(participants)
      .set(payment)
      .where(and(eq(participants.eventId, eventId), eq(participants.joinIndex, joinIndex)));
  }
  await db.insert(participants).values({
    ...PAID,
    eventId,
    userId: demo.users.jonas.id,
    joinIndex: await db.$count(participants, eq(participants.eventId, eventId)),
    role: 'member',
    status: 'removed',
    removedAt: NOW,
    paymentStatus: 'refunded',
    refundAmountMinor: PAID.amountPaidMinor,
  });
}
