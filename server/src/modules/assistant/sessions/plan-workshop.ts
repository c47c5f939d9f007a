import { formatTime } from '../calendar.ts';
import type { Times } from '../parsing/times.ts';
import type { Plan, PlanInput } from '../plan.ts';
import type { DraftAgendaItem } from '../schemas.ts';
import { buildProgram } from './programs.ts';
import { layOutSession } from './session-slots.ts';
import { getVenue } from './venue.ts';

const DEFAULT_START_MINUTES = 9.5 * 60;
const DEFAULT_END_MINUTES = 16.5 * 60;
const PART_DAY_MINUTES = 3 * 60;
const EVENING_MINUTES = 2 * 60;

function getSessionEnd(start: number, { endMinutes, lengthMinutes, isPartOfDay }: Times): number {
  if (endMinutes !== undefined) return endMinutes;
  if (lengthMinutes !== undefined) return start + lengthMinutes;
  if (start >= DEFAULT_END_MINUTES) return start + EVENING_MINUTES;
  return isPartOfDay
    ? start + PART_DAY_MINUTES
    : Math.max(DEFAULT_END_MINUTES, start + PART_DAY_MINUTES);
}

export function planWorkshop(input: PlanInput): Plan {
  const { parsed, dayCount = 1 } = input;
  const start = parsed.times.startMinutes ?? DEFAULT_START_MINUTES;
  const end = getSessionEnd(start, parsed.times);
  const slots = layOutSession(start, end);
  const blocks = slots.filter(({ kind }) => kind === 'block');
  const program = buildProgram(parsed.subject, dayCount, blocks.length);

  function buildAgenda(dayIndex: number): DraftAgendaItem[] {
    return slots.map((slot) => {
      const titles = {
        opening: dayIndex === 0 ? program.firstOpening : program.opening,
        block: program.blockTitles[dayIndex * blocks.length + blocks.indexOf(slot)]!,
        break: 'Break',
        lunch: 'Lunch',
        closing: dayIndex === dayCount - 1 ? program.lastClosing : program.closing,
      };
      return {
        dayIndex,
        start: formatTime(slot.start),
        end: formatTime(slot.end),
        title: titles[slot.kind],
      };
    });
  }

  const dayIndexes = Array.from({ length: dayCount }, (_, dayIndex) => dayIndex);
  return {
    title: parsed.subject,
    agenda: dayIndexes.flatMap(buildAgenda),
    days: dayIndexes.map((dayIndex) => ({
      stops: [{ place: getVenue(input), kind: 'venue', minutes: start }],
      legs: [],
      endMinutes: end,
      notes: dayCount > 1 ? `Session ${dayIndex + 1} of ${dayCount}.` : '',
    })),
  };
}
