import { getEventPhase, type EventPhase } from '@/entities/event';
import type { EventListItem } from '@/shared/api';

type SectionName = 'live' | 'upcoming' | 'ongoing' | 'draft' | 'past';

export type EventListRow =
  | { kind: 'heading'; key: SectionName }
  | { kind: 'hero' | 'event'; key: string; event: EventListItem; phase: EventPhase };

function compareByStart(first: EventListItem, second: EventListItem): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Arranges `events`, which are ordered by descending end, into a hero card and sections. */
export function buildListRows(events: EventListItem[], nowMs: number): EventListRow[] {
  const filterByPhase = (...phases: EventPhase[]): EventListItem[] =>
    events.filter((event) => phases.includes(getEventPhase(event, nowMs)));

  const sections: Record<SectionName, EventListItem[]> = {
    live: filterByPhase('live').sort(compareByStart).reverse(),
    upcoming: filterByPhase('upcoming').sort(compareByStart),
    ongoing: filterByPhase('ongoing'),
    draft: filterByPhase('draft').sort(compareByStart),
    past: filterByPhase('ended', 'cancelled'),
  };
  const heroEvent = sections.live[0] ?? sections.upcoming[0] ?? sections.ongoing[0];

  function createRow(kind: 'hero' | 'event', event: EventListItem): EventListRow {
    return { kind, key: event.id, event, phase: getEventPhase(event, nowMs) };
  }

  const rows = heroEvent ? [createRow('hero', heroEvent)] : [];
  for (const name of Object.keys(sections) as SectionName[]) {
    const sectionEvents = sections[name].filter((event) => event !== heroEvent);
    if (sectionEvents.length > 0) rows.push({ kind: 'heading', key: name });
    rows.push(...sectionEvents.map((event) => createRow('event', event)));
  }
  return rows;
}
