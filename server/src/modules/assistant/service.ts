import type { ServerContext } from '../../context.ts';
import { getNearestTown } from '../geo/index.ts';
import { buildDraft } from './build-draft.ts';
import { formatDate, formatTime, parseDate } from './calendar.ts';
import { isJourney, parseRequest, type ParsedRequest } from './parsing/parse-request.ts';
import { confirmType } from './places/confirm-type.ts';
import { toPlace } from './places/place-options.ts';
import { resolveOrigin } from './places/resolve-origin.ts';
import { resolveTargets, type Targets } from './places/resolve-targets.ts';
import type { Plan, PlanInput } from './plan.ts';
import { GROUP_SIZE_QUESTION, isQuestion, listScheduleQuestions } from './questions.ts';
import { planRoadTrip } from './road-trip/plan-road-trip.ts';
import { buildSchedule, type Schedule } from './schedule.ts';
import type {
  AssistantRequest,
  AssistantResponse,
  PlanType,
  Question,
  Summary,
} from './schemas.ts';
import { planGathering } from './sessions/plan-gathering.ts';
import { planWorkshop } from './sessions/plan-workshop.ts';
import { planTrek } from './trek/plan-trek.ts';
import { toTitle } from './wording.ts';

type Planner = (context: ServerContext, input: PlanInput) => Plan | Promise<Plan | Question>;

const PLANNERS: Record<PlanType, Planner> = {
  roadTrip: planRoadTrip,
  trek: planTrek,
  workshop: (_, input) => planWorkshop(input),
  family: (_, input) => planGathering(input),
  other: (_, input) => planGathering(input),
};

/** The type decides how hours and weekdays are read, so a change of type repeats the parse. */
async function readRequest(
  context: ServerContext,
  request: AssistantRequest,
): Promise<ParsedRequest> {
  const parsed = parseRequest(request);
  const type = await confirmType(context, parsed, request.timezone);
  return type === parsed.type ? parsed : parseRequest(request, type);
}

/** The destination is resolved after the origin, because closeness to it settles most names. */
async function resolvePlaces(
  context: ServerContext,
  userId: string,
  request: AssistantRequest,
  parsed: ParsedRequest,
): Promise<{ origin?: PlanInput['origin']; targets: Targets | Question }> {
  const { result, otherMentions } = await resolveOrigin(context, userId, request, parsed);
  if (isQuestion(result)) return { targets: result };

  const { countryCode, timezone } = await getNearestTown(context, result);
  const origin = { ...toPlace(result), countryCode, timezone };
  const mentions = isJourney(parsed.type) && !parsed.trek ? otherMentions : [];
  return { origin, targets: await resolveTargets(context, request, mentions, origin) };
}

function summarizeRequest(
  request: AssistantRequest,
  parsed: ParsedRequest,
  { dates, dayCount }: Schedule,
  origin?: PlanInput['origin'],
): Summary {
  const { startMinutes } = parsed.times;
  return {
    type: parsed.type,
    title: toTitle(parsed.subject),
    timezone: origin?.timezone ?? request.timezone,
    origin: origin && toPlace(origin),
    startDate: dates[0] && formatDate(dates[0]),
    startTime: startMinutes === undefined ? undefined : formatTime(startMinutes),
    dayCount,
    groupSize: request.answers?.groupSize ?? parsed.groupSize,
    capacity: parsed.capacity,
  };
}

export async function draftPlan(
  context: ServerContext,
  userId: string,
  request: AssistantRequest,
): Promise<AssistantResponse> {
  const { answers = {} } = request;
  const parsed = await readRequest(context, request);
  const schedule = buildSchedule(parsed, answers);
  const { origin, targets } = await resolvePlaces(context, userId, request, parsed);
  const understood = summarizeRequest(request, parsed, schedule, origin);

  const questions = [
    ...listScheduleQuestions(parsed, schedule, parseDate(request.referenceDate)),
    ...(isQuestion(targets) ? [targets] : []),
    ...(request.answers || parsed.groupSize ? [] : [GROUP_SIZE_QUESTION]),
  ];
  if (questions.length > 0 || !origin || isQuestion(targets))
    return { kind: 'questions', questions, understood };

  const input = { parsed, answers, origin, targets, dayCount: schedule.dayCount };
  const plan = await PLANNERS[parsed.type](context, input);
  if (isQuestion(plan)) return { kind: 'questions', questions: [plan], understood };
  return { kind: 'draft', draft: buildDraft(plan, input, schedule.dates) };
}
