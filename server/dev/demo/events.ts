import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../src/context.ts';
import { dayjs } from '../../src/dates.ts';
import { events, participants, type ParticipantRow } from '../../src/db/tables/events.ts';
import { invites } from '../../src/db/tables/invites.ts';
import { users } from '../../src/db/tables/users.ts';
import { createEventChat } from '../../src/modules/chats/index.ts';
import { getJoiningRole } from '../../src/modules/participants/index.ts';
import demo from './demo.json' with { type: 'json' };
import { seedFees } from './fees.ts';
import { seedGroups } from './groups.ts';

const EVENT_DEFAULTS = {
  timezone: 'Europe/Berlin',
  origin: { label: 'Munich', lat: 48.1374, lng: 11.5755 },
  isPaid: false,
  priceMinor: 0,
  currency: 'EUR',
  status: 'published' as const,
};

/** Users without a test login, who fill the larger events. */
const EXTRA_USER_NAMES = `Hannah, Tomás, Maximiliane Freifrau von Hohenberg-Waldstein, Aiko,
  Venkatanarasimha Rajuvaripeta Subramaniam, Kwame, Élodie, Oskar, Fatima, Chen Wei, Giulia, Ravi,
  María de los Ángeles Fernández de Córdoba, Ingrid, Yusuf, Zoë, Mateo, Amara, Finn, Lucía, Dmitri,
  Nia, Henrik, Sana, Bruno, Ida, Tariq, Maja, Kenji, Olivia, Emeka, Clara, Anh, Viktor, Rosa,
  Elias`.split(/,\s+/);

type NewEvent = typeof events.$inferInsert;

type DemoEvent = Omit<NewEvent, keyof typeof EVENT_DEFAULTS> &
  Partial<NewEvent> & {
    /** In join order, after the owner. */
    memberIds: string[];
    coOrganiserId?: string;
    inviteToken: string;
  };

function buildInstant(dayOffset: number, hour: number): string {
  const today = dayjs().tz(EVENT_DEFAULTS.timezone).startOf('day');
  return today.add(dayOffset, 'day').hour(hour).toISOString();
}

function buildDemoEvents(extraUserIds: string[]): DemoEvent[] {
  const { mira, jonas, priya, leo, sofia } = demo.users;
  const now = dayjs().tz(EVENT_DEFAULTS.timezone);
  const nextWeekSaturdayOffset = 13 - now.day();

  return [
    {
      ...demo.events.roadTrip,
      title: 'Over the Alps to Venice',
      type: 'roadTrip',
      startAt: buildInstant(0, Math.min(8, now.hour())),
      endAt: buildInstant(3, 18),
      meetup: { label: 'Munich Central Station', lat: 48.1402, lng: 11.5586 },
      ownerId: mira.id,
      coOrganiserId: jonas.id,
      memberIds: [jonas.id, priya.id, leo.id],
      inviteToken: 'demo-road-trip',
    },
    {
      ...demo.events.trek,
      title: 'Karwendel hut to hut',
      type: 'trek',
      startAt: buildInstant(35, 7),
      endAt: buildInstant(37, 17),
      origin: { label: 'Mittenwald', lat: 47.4422, lng: 11.2619 },
      meetup: { label: 'Mittenwald station', lat: 47.4401, lng: 11.2655 },
      capacity: 6,
      ownerId: mira.id,
      memberIds: [jonas.id, priya.id, sofia.id, ...extraUserIds.slice(0, 2)],
      inviteToken: 'demo-full-trek',
    },
    {
      ...demo.events.workshop,
      title: 'Pottery for beginners',
      type: 'workshop',
      startAt: buildInstant(nextWeekSaturdayOffset, 10),
      endAt: buildInstant(nextWeekSaturdayOffset + 14, 16),
      meetup: { label: 'Clay studio, Haidhausen', lat: 48.1302, lng: 11.5986 },
      isPaid: true,
      priceMinor: 12_000,
      capacity: 10,
      ownerId: mira.id,
      memberIds: [priya.id, leo.id, sofia.id, ...extraUserIds.slice(5, 9)],
      inviteToken: 'demo-workshop',
    },
    {
      ...demo.events.pastTrip,
      title: 'Tegernsee weekend',
      type: 'trek',
      startAt: buildInstant(-41, 9),
      endAt: buildInstant(-40, 18),
      meetup: { label: 'Tegernsee station', lat: 47.7137, lng: 11.7571 },
      ownerId: mira.id,
      memberIds: [jonas.id, priya.id, leo.id],
      inviteToken: 'demo-expired',
    },
    {
      ...demo.events.household,
      title: 'Our flat in Sendling',
      type: 'family',
      startAt: buildInstant(-100, 12),
      endAt: buildInstant(264, 12),
      ownerId: mira.id,
      memberIds: [jonas.id, priya.id],
      inviteToken: 'demo-household',
    },
    {
      ...demo.events.extremes,
      title: 'The twenty-fifth anniversary reunion of the Donaudampfschifffahrt rowing society',
      type: 'other',
      startAt: buildInstant(60, 12),
      endAt: buildInstant(64, 12),
      timezone: 'Asia/Bangkok',
      origin: { label: 'Bangkok', lat: 13.754, lng: 100.5014 },
      meetup: {
        label: 'Krung Thep Aphiwat Central Terminal, under the big clock by the eastern entrance',
        lat: 13.8041,
        lng: 100.5403,
      },
      ownerId: sofia.id,
      memberIds: [leo.id, jonas.id, priya.id, ...extraUserIds],
      inviteToken: 'demo-extremes',
    },
  ];
}

async function seedEvent(context: ServerContext, demoEvent: DemoEvent): Promise<void> {
  const { memberIds, coOrganiserId, inviteToken, ...event } = demoEvent;
  const { id: eventId, ownerId } = event;
  const createdAt = buildInstant(-120, 12);

  function getRole(userId: string): ParticipantRow['role'] {
    if (userId === ownerId) return 'organiser';
    return userId === coOrganiserId ? 'coOrganiser' : getJoiningRole(event.type);
  }

  await context.db.insert(events).values({ ...EVENT_DEFAULTS, ...event, createdAt });
  await createEventChat(context, { id: event.chatId, eventId });
  await context.db.insert(participants).values(
    [ownerId, ...memberIds].map((userId, joinIndex) => ({
      eventId,
      userId,
      joinIndex,
      role: getRole(userId),
      joinedAt: createdAt,
    })),
  );
  await context.db
    .insert(invites)
    .values({ id: randomUUID(), eventId, authorId: ownerId, token: inviteToken, createdAt });
}

export async function seedEvents(context: ServerContext): Promise<void> {
  const extraUsers = EXTRA_USER_NAMES.map((displayName) => ({ id: randomUUID(), displayName }));
  await context.db.insert(users).values(extraUsers);
  for (const demoEvent of buildDemoEvents(extraUsers.map((user) => user.id))) {
    await seedEvent(context, demoEvent);
  }
  await seedFees(context);
  await seedGroups(context);
}
