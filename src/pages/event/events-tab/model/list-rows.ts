import { getEventPhase, type EventPhase } from '@/entities/event';
import type { EventListItem, FormerPayment, ReceivedInvite } from '@/shared/api';

type SectionName = 'invites' | 'live' | 'upcoming' | 'ongoing' | 'draft' | 'payments' | 'past';

interface EventRow {
  kind: 'hero' | 'event';
  key: string;
  event: EventListItem;
  phase: EventPhase;
}

export type EventListRow =
  | EventRow
  | { kind: 'heading'; key: SectionName }
  | { kind: 'invite'; key: string; invite: ReceivedInvite }
  | { kind: 'payment'; key: string; payment: FormerPayment };

interface ListContent {
  /** Ordered by descending end. */
  events: EventListItem[];
  invites?: ReceivedInvite[];
  payments?: FormerPayment[];
}

function compareByStart(first: EventRow, second: EventRow): number {
  return Date.parse(first.event.startAt) - Date.parse(second.event.startAt);
}

/** Arranges the content into a hero card and sections. */
export function buildListRows(
  { events, invites = [], payments = [] }: ListContent,
  nowMs: number,
): EventListRow[] {
  const eventRows = events.map((event): EventRow => ({
    kind: 'event',
    key: event.id,
    event,
    phase: getEventPhase(event, nowMs),
  }));
  const filterByPhase = (...phases: EventPhase[]): EventRow[] =>
    eventRows.filter((row) => phases.includes(row.phase));

  const live = filterByPhase('live').sort(compareByStart).reverse();
  const upcoming = filterByPhase('upcoming').sort(compareByStart);
  const ongoing = filterByPhase('ongoing');
  const heroRow = live[0] ?? upcoming[0] ?? ongoing[0];
  const sections: [SectionName, EventListRow[]][] = [
    ['invites', invites.map((invite) => ({ kind: 'invite', key: invite.eventId, invite }))],
    ['live', live],
    ['upcoming', upcoming],
    ['ongoing', ongoing],
    ['draft', filterByPhase('draft').sort(compareByStart)],
    ['payments', payments.map((payment) => ({ kind: 'payment', key: payment.eventId, payment }))],
    ['past', filterByPhase('ended', 'cancelled')],
  ];

  const rows: EventListRow[] = heroRow ? [{ ...heroRow, kind: 'hero' }] : [];
  for (const [name, sectionRows] of sections) {
    const otherRows = sectionRows.filter((row) => row !== heroRow);
    if (otherRows.length > 0) rows.push({ kind: 'heading', key: name }, ...otherRows);
  }
  return rows;
}
