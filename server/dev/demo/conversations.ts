import type { SystemPayload } from '../../src/modules/chats/index.ts';
import type { ReactionType } from '../../src/modules/chats/payload-schemas.ts';
import demo from './demo.json' with { type: 'json' };
import type { uploadDemoMedia } from './media.ts';

const HOUR = 60;
const DAY = 24 * HOUR;

/** People are given by join index. */
export type DemoContent =
  | string
  | SystemPayload
  /** Reports the demo expense whose title has this prefix. */
  | { expenseTitle: string }
  | { caption: string; scene: Parameters<typeof uploadDemoMedia>[2] }
  | { body: string; reactions: [joinIndex: number, type: ReactionType][] }
  | { question: string; votersByOption: Record<string, number[]>; replies: DemoLine[] }
  | { checklistTitle: string; items: [text: string, doneByJoinIndex?: number][] };
export type DemoLine = [ageMinutes: number, senderJoinIndex: number, content: DemoContent];

interface DemoConversation {
  event: { id: string; chatId: string };
  unreadLineCount: number;
  lines: DemoLine[];
}

const [MIRA, JONAS, PRIYA, LEO] = [0, 1, 2, 3] as const;
const JOINED = { type: 'participantJoined' } as const;

/** Several pages of history for the largest event. */
const RAFFLE_LINES = Array.from({ length: 240 }, (_, index): DemoLine => [
  3 * DAY - 10 * index,
  index % 40,
  `Raffle ticket ${index + 1} is mine`,
]);

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    event: demo.events.roadTrip,
    unreadLineCount: 3,
    lines: [
      [3 * DAY, JONAS, JOINED],
      [3 * DAY - 20, PRIYA, JOINED],
      [3 * DAY - 45, LEO, JOINED],
      [
        3 * DAY - 50,
        MIRA,
        "That's everyone! Two cars, four days, one very large pizza at the end.",
      ],
      [DAY + 30, MIRA, { type: 'eventUpdated', fields: ['meetup'] }],
      [DAY + 12, PRIYA, 'Do we need the Austrian vignette?'],
      [DAY + 9, LEO, 'Yes, I got one for each car'],
      [55, LEO, { caption: 'Both cars packed', scene: 2 }],
      [48, JONAS, "Tank's full. Leaving in ten."],
      [46, MIRA, "Perfect, we're right behind you"],
      [34, MIRA, { caption: 'First look at the Alps', scene: 'video' }],
      [
        30,
        PRIYA,
        {
          question: 'Where do we stop for lunch?',
          votersByOption: { Chiemsee: [MIRA, JONAS, PRIYA], Salzburg: [LEO] },
          replies: [
            [28, LEO, 'Salzburg has the better dumplings'],
            [27, PRIYA, 'I know a place right on the lake, ten minutes off the motorway'],
            [25, MIRA, 'Is there room to park two cars?'],
            [24, PRIYA, 'Plenty, and the menu is at lakeside.example.com/menu'],
          ],
        },
      ],
      [14, JONAS, { expenseTitle: 'Fuel' }],
      [9, PRIYA, 'I rang ahead'],
      [
        8,
        PRIYA,
        {
          body: 'We have a table by the water',
          reactions: [
            [JONAS, 'love'],
            [LEO, 'love'],
          ],
        },
      ],
      [3, LEO, 'Fine, Chiemsee it is'],
    ],
  },
  {
    event: demo.events.trek,
    unreadLineCount: 0,
    lines: [
      [2 * DAY + 40, JONAS, 'Are the huts booked?'],
      [2 * DAY + 25, MIRA, 'Both nights. Bring a sleeping bag liner and some cash.'],
      [
        2 * DAY + 20,
        MIRA,
        {
          checklistTitle: 'Group kit',
          items: [
            ['First aid kit', PRIYA],
            ['Paper map and compass', JONAS],
            ['Water filter', MIRA],
            ['Emergency shelter'],
            ['Playing cards'],
          ],
        },
      ],
    ],
  },
  { event: demo.events.workshop, unreadLineCount: 0, lines: [] },
  {
    event: demo.events.pastTrip,
    unreadLineCount: 0,
    lines: [
      [40 * DAY + HOUR, PRIYA, { expenseTitle: 'Boat hire' }],
      [39 * DAY, LEO, 'What a weekend. Same again in spring?'],
    ],
  },
  {
    event: demo.events.household,
    unreadLineCount: 0,
    lines: [
      [7 * DAY, JONAS, 'The boiler works again'],
      [7 * DAY - 2, JONAS, { expenseTitle: 'Boiler repair' }],
      [DAY + 2 * HOUR, MIRA, "We're out of coffee"],
      [DAY, PRIYA, { expenseTitle: 'Weekly shop' }],
    ],
  },
  {
    event: demo.events.extremes,
    unreadLineCount: 120,
    lines: [
      ...RAFFLE_LINES,
      [5 * HOUR, 0, { expenseTitle: 'Charter flight' }],
      [
        2 * HOUR,
        6,
        'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft',
      ],
      [HOUR, 8, 'Ok'],
      [
        20,
        16,
        'The programme so far:\n\nFriday: welcome dinner by the river\nSaturday: the regatta, in fancy dress\nSunday: speeches, which we promise to keep short',
      ],
    ],
  },
];
