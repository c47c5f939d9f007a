import type { ServerContext } from '../../src/context.ts';
import type { Ping } from '../../src/db/tables/locations.ts';
import { requireParticipant } from '../../src/modules/access/index.ts';
import demo from './demo.json' with { type: 'json' };
import { samplePath, seedTrack } from './track-builder.ts';

const PING_INTERVAL_S = 30;
/** The amplitude of the path's bends, in degrees: about 35 m. */
const BEND_AMPLITUDE = 0.0003;

interface Stage {
  /** After the event's start. */
  startHour: number;
  /** In metres per second. */
  speed: number;
  waypoints: [lat: number, lng: number, altitudeM: number][];
}

const STAGES: Stage[] = [
  // Tegernsee station, Neureuth, Gindelalmschneid.
  {
    startHour: 0.3,
    speed: 0.75,
    waypoints: [
      [47.7137, 11.7571, 760],
      [47.7168, 11.7592, 850],
      [47.7222, 11.7607, 990],
      [47.7262, 11.7655, 1150],
      [47.7286, 11.7719, 1264],
      [47.7262, 11.7838, 1235],
      [47.7228, 11.7952, 1250],
      [47.7196, 11.8028, 1335],
    ],
  },
  // Kreuzbergalm, Riederstein, Tegernsee.
  {
    startHour: 3.3,
    speed: 0.95,
    waypoints: [
      [47.7196, 11.8028, 1335],
      [47.7128, 11.8046, 1170],
      [47.7066, 11.8081, 1225],
      [47.6985, 11.8072, 1360],
      [47.6962, 11.7985, 1440],
      [47.7001, 11.7852, 1207],
      [47.7012, 11.7738, 960],
      [47.7046, 11.7627, 780],
      [47.7079, 11.7566, 735],
    ],
  },
  // Rottach-Egern, Wallberg.
  {
    startHour: 24,
    speed: 0.8,
    waypoints: [
      [47.7079, 11.7566, 735],
      [47.7018, 11.7632, 732],
      [47.6947, 11.7702, 733],
      [47.6868, 11.7718, 738],
      [47.6771, 11.7757, 790],
      [47.6702, 11.7738, 1010],
      [47.6638, 11.7789, 1300],
      [47.6598, 11.7872, 1560],
      [47.6659, 11.7968, 1722],
    ],
  },
  // Wallbergmoos, Rottach-Egern.
  {
    startHour: 28.5,
    speed: 1.05,
    waypoints: [
      [47.6659, 11.7968, 1722],
      [47.6692, 11.8048, 1430],
      [47.6748, 11.8021, 1115],
      [47.6812, 11.7969, 890],
      [47.6868, 11.7859, 765],
      [47.6905, 11.7712, 735],
    ],
  },
];

/** Each member walks the same bends at a slightly different pace. */
function buildStagePings(stage: Stage, eventStartMs: number, memberIndex: number): Ping[] {
  const speed = stage.speed * (1.06 - 0.04 * memberIndex);
  const stepM = speed * PING_INTERVAL_S;
  const points = samplePath(
    stage.waypoints.map(([lat, lng, altitudeM]) => ({ lat, lng, altitudeM })),
    stepM,
  );

  return points.map(({ lat, lng, altitudeM }, index) => {
    const hour = stage.startHour + (index * PING_INTERVAL_S) / 3600;
    return {
      lat: lat + BEND_AMPLITUDE * Math.sin((index * stepM) / 110),
      lng: lng + 1.5 * BEND_AMPLITUDE * Math.sin((index * stepM) / 73),
      altitudeM: altitudeM + Math.round(2 * Math.sin(index + memberIndex)),
      at: new Date(eventStartMs + Math.round(hour * 3_600_000)).toISOString(),
      accuracyM: 6 + ((index + memberIndex) % 7),
      batteryLevel: 0.97 - 0.07 * (hour % 24),
      mode: 'walk',
      speed,
      isStationary: index === points.length - 1,
    };
  });
}

export async function seedPastTrip(context: ServerContext): Promise<void> {
  const { mira, jonas, priya, leo } = demo.users;
  const { event } = await requireParticipant(context, demo.events.pastTrip.id, mira.id);
  for (const [memberIndex, user] of [jonas, mira, leo, priya].entries()) {
    const pings = STAGES.flatMap((stage) =>
      buildStagePings(stage, Date.parse(event.startAt), memberIndex),
    );
    await seedTrack(context, { eventId: event.id, userId: user.id }, pings, false);
  }
}
