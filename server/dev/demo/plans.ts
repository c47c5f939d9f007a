import type { ServerContext } from '../../src/context.ts';
import { dayjs } from '../../src/dates.ts';
import type { EventRow } from '../../src/db/tables/events.ts';
import type { PlanStop } from '../../src/db/tables/plans.ts';
import { requireParticipant } from '../../src/modules/access/index.ts';
import { savePlan, type PlanInput } from '../../src/modules/plans/index.ts';
import demo from './demo.json' with { type: 'json' };

const POSITIONS = {
  Munich: [48.1402, 11.5586],
  Rosenheim: [47.856, 12.122],
  Salzburg: [47.799, 13.044],
  'Spittal an der Drau': [46.8, 13.5],
  Villach: [46.61, 13.856],
  Udine: [46.069, 13.237],
  Venice: [45.437, 12.333],
  'Mittenwald station': [47.4401, 11.2655],
  Scharnitz: [47.389, 11.265],
  Karwendelhaus: [47.4275, 11.4217],
  Falkenhütte: [47.4003, 11.4983],
  Eng: [47.4019, 11.5669],
  Lamsenjochhütte: [47.3803, 11.6036],
  Pertisau: [47.44, 11.7],
  'Clay studio, Haidhausen': [48.1302, 11.5986],
  'Krung Thep Aphiwat Central Terminal, under the big clock by the eastern entrance': [
    13.8041, 100.5403,
  ],
  'Phra Nakhon Si Ayutthaya': [14.352, 100.577],
} as const;

type DemoStop = [label: keyof typeof POSITIONS, kind: PlanStop['kind'], time: string];

function buildDay(dayOffset: number, stops: DemoStop[], notes = ''): PlanInput['days'][number] {
  return {
    dayOffset,
    startTime: stops[0]![2],
    stops: stops.map(([label, kind, time]) => ({
      label,
      lat: POSITIONS[label][0],
      lng: POSITIONS[label][1],
      kind,
      time,
    })),
    notes,
  };
}

/** The trip is always in progress, so it starts before 08:00 if it is seeded before then. */
function buildFirstRoadTripDay({ startAt, timezone }: EventRow): PlanInput['days'][number] {
  return buildDay(
    0,
    [
      ['Munich', 'meetup', dayjs(startAt).tz(timezone).format('HH:mm')],
      ['Rosenheim', 'break', '08:50'],
      ['Salzburg', 'overnight', '10:30'],
    ],
    'Buy the Austrian motorway vignette before the border.',
  );
}

const LATER_ROAD_TRIP_DAYS = [
  buildDay(1, [
    ['Salzburg', 'start', '10:00'],
    ['Spittal an der Drau', 'lunch', '12:00'],
    ['Villach', 'overnight', '14:00'],
  ]),
  buildDay(
    2,
    [
      ['Villach', 'start', '09:30'],
      ['Udine', 'lunch', '11:30'],
      ['Venice', 'overnight', '14:30'],
    ],
    'Park at Tronchetto and take the vaporetto.',
  ),
  buildDay(3, [['Venice', 'visit', '10:00']]),
];

const TREK_DAYS = [
  buildDay(
    0,
    [
      ['Mittenwald station', 'meetup', '07:00'],
      ['Scharnitz', 'break', '08:45'],
      ['Karwendelhaus', 'overnight', '14:30'],
    ],
    'The huts take cash only. Bring a sleeping bag liner.',
  ),
  buildDay(1, [
    ['Karwendelhaus', 'start', '07:30'],
    ['Falkenhütte', 'break', '10:15'],
    ['Eng', 'lunch', '12:45'],
    ['Lamsenjochhütte', 'overnight', '16:00'],
  ]),
  buildDay(2, [
    ['Lamsenjochhütte', 'start', '08:30'],
    ['Pertisau', 'finish', '12:30'],
  ]),
];

const WORKSHOP_TOPICS = [
  ['Wedging and pinch pots', 'Coil building'],
  ['Centring on the wheel', 'Throwing your first bowl'],
  ['Trimming and handles', 'Glazing'],
] as const;

const WORKSHOP_PLAN: PlanInput = {
  days: [0, 7, 14].map((dayOffset) =>
    buildDay(dayOffset, [['Clay studio, Haidhausen', 'venue', '10:00']]),
  ),
  agenda: WORKSHOP_TOPICS.flatMap(([morningTopic, afternoonTopic], dayIndex) => [
    { dayIndex, start: '10:00', end: '10:30', title: 'Welcome and coffee' },
    { dayIndex, start: '10:30', end: '12:30', title: morningTopic },
    { dayIndex, start: '12:30', end: '13:30', title: 'Lunch' },
    { dayIndex, start: '13:30', end: '16:00', title: afternoonTopic },
  ]),
};

const EXTREMES_PLAN: PlanInput = {
  days: [
    buildDay(0, [
      [
        'Krung Thep Aphiwat Central Terminal, under the big clock by the eastern entrance',
        'meetup',
        '18:00',
      ],
      ['Phra Nakhon Si Ayutthaya', 'overnight', '19:30'],
    ]),
    ...[1, 2, 3, 4].map((dayOffset) => ({ dayOffset, startTime: '09:00', stops: [], notes: '' })),
  ],
  agenda: [
    {
      dayIndex: 0,
      start: '20:30',
      end: '01:00',
      title:
        'Riverside dinner, with speeches by every surviving captain of the first and second eights',
    },
  ],
};

async function getDemoEvent(context: ServerContext, eventId: string): Promise<EventRow> {
  const { event } = await requireParticipant(context, eventId, demo.users.priya.id);
  return event;
}

export async function seedPlans(context: ServerContext): Promise<void> {
  const roadTrip = await getDemoEvent(context, demo.events.roadTrip.id);
  const plans: [eventId: string, plan: PlanInput][] = [
    [roadTrip.id, { days: [buildFirstRoadTripDay(roadTrip), ...LATER_ROAD_TRIP_DAYS], agenda: [] }],
    [demo.events.trek.id, { days: TREK_DAYS, agenda: [] }],
    [demo.events.workshop.id, WORKSHOP_PLAN],
    [demo.events.extremes.id, EXTREMES_PLAN],
  ];
  for (const [eventId, plan] of plans) {
    await savePlan(context, await getDemoEvent(context, eventId), plan);
  }
}
