import { CONFERENCE_WORD } from '../parsing/plan-type.ts';
import { extractTopicName, listModules } from './topics.ts';

const CONFERENCE_PATTERN = new RegExp(CONFERENCE_WORD, 'i');
const MODULE_ACTIVITIES = [
  '',
  ': hands-on practice',
  ': feedback and questions',
  ': independent work',
];
const CONFERENCE_BLOCKS = [
  'Talks',
  'Breakout sessions',
  'Panel discussion',
  'Case studies',
  'Hands-on workshops',
  'Lightning talks',
  'Round tables',
];

/** The titles of an event's slots. */
export interface Program {
  firstOpening: string;
  opening: string;
  closing: string;
  lastClosing: string;
  /** One for each block of each session, in order. */
  blockTitles: string[];
}

/** Spreads the modules over the blocks. A module with several blocks gets practice and feedback. */
function listWorkshopBlocks(subject: string, blockCount: number): string[] {
  const modules = listModules(subject);
  if (blockCount <= modules.length) {
    const step = (modules.length - 1) / Math.max(1, blockCount - 1);
    return Array.from({ length: blockCount }, (_, index) => modules[Math.round(index * step)]!);
  }
  const blocksPerModule = blockCount / modules.length;
  return modules.flatMap((title, moduleIndex) =>
    Array.from(
      {
        length:
          Math.round((moduleIndex + 1) * blocksPerModule) -
          Math.round(moduleIndex * blocksPerModule),
      },
      (_, index) => title + MODULE_ACTIVITIES[index % MODULE_ACTIVITIES.length],
    ),
  );
}

function listConferenceBlocks(
  subject: string,
  blockCount: number,
  blocksPerSession: number,
): string[] {
  const topicName = extractTopicName(subject);
  let talkIndex = 0;
  return Array.from({ length: blockCount }, (_, index) => {
    if (index === 0) return topicName ? `Opening keynote: ${topicName} today` : 'Opening keynote';
    if (index === blockCount - 1)
      return topicName ? `Closing keynote: what's next for ${topicName}` : 'Closing keynote';
    return index % blocksPerSession === 0
      ? 'Keynote'
      : CONFERENCE_BLOCKS[talkIndex++ % CONFERENCE_BLOCKS.length]!;
  });
}

function listHackathonBlocks(blockCount: number): string[] {
  return Array.from({ length: blockCount }, (_, index) => {
    if (index === 0) return 'Pitch ideas and form teams';
    if (index === blockCount - 1) return 'Demos and judging';
    return index % 3 === 0 ? 'Build, with mentor check-ins' : 'Build';
  });
}

export function buildProgram(
  subject: string,
  sessionCount: number,
  blocksPerSession: number,
): Program {
  const blockCount = sessionCount * blocksPerSession;
  if (CONFERENCE_PATTERN.test(subject)) {
    return {
      firstOpening: 'Registration and welcome',
      opening: "Coffee and the day's programme",
      closing: 'Highlights of the day',
      lastClosing: 'Closing remarks',
      blockTitles: listConferenceBlocks(subject, blockCount, blocksPerSession),
    };
  }
  return {
    firstOpening: 'Welcome and introductions',
    opening: 'Recap and goals for the day',
    closing: 'Questions and wrap-up',
    lastClosing: 'Wrap-up and next steps',
    blockTitles: /hackathon/i.test(subject)
      ? listHackathonBlocks(blockCount)
      : listWorkshopBlocks(subject, blockCount),
  };
}
