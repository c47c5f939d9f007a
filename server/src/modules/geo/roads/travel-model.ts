/** A `local` road is not in the data: it is a straight line that stands for the roads there. */
export type RoadClass = 'motorway' | 'main' | 'minor' | 'local' | 'ferry';

export interface RoadAttributes {
  roadClass: RoadClass;
  countryCode: string;
  /** The mean elevation range within 20 km of the road. */
  reliefM: number;
  /** The fraction of the road that lies in a large city. */
  urbanShare: number;
}

export interface TravelCost {
  distanceM: number;
  durationS: number;
}

type SpeedsKmh = Record<Exclude<RoadClass, 'ferry'>, number>;

/** Average speeds on flat land, without breaks. */
const DEFAULT_SPEEDS_KMH: SpeedsKmh = { motorway: 95, main: 78, minor: 68, local: 42 };
const SPEED_ZONES: { countryCodes: string; speedsKmh: SpeedsKmh }[] = [
  {
    countryCodes: 'US CA AU NZ IS ZA NA BW AR SA AE OM',
    speedsKmh: { motorway: 110, main: 96, minor: 86, local: 55 },
  },
  {
    countryCodes: 'AT BE CH CZ DE DK ES FI FR GB GR HR HU IE IT LU NL PL PT SE SI SK',
    speedsKmh: { motorway: 106, main: 80, minor: 70, local: 48 },
  },
  {
    countryCodes: 'IN PK VN KE TZ UG RW ET NG GH CI SN ZM MW MZ CO EC PE BO CR GT HN NI SV',
    speedsKmh: { motorway: 75, main: 62, minor: 52, local: 35 },
  },
  {
    countryCodes: 'NP BT BD LK AF MM LA KH ID PH PG MG CD CF CG CM GN LR SL SS TD HT',
    speedsKmh: { motorway: 70, main: 48, minor: 42, local: 30 },
  },
];
const SPEEDS_BY_COUNTRY = new Map(
  SPEED_ZONES.flatMap(({ countryCodes, speedsKmh }) =>
    countryCodes.split(' ').map((countryCode) => [countryCode, speedsKmh] as const),
  ),
);
const FERRY_SPEED_KMH = 22;
const MAX_SPEED_KMH = Math.max(...SPEED_ZONES.map(({ speedsKmh }) => speedsKmh.motorway));

const URBAN_SLOWDOWN = 0.35;
const FLAT_RELIEF_M = 300;
const MOUNTAIN_RELIEF_M = 1800;

/**
 * The generalised lines omit bends. `winding` is the ratio of real to drawn length on flat land.
 * In mountains `mountainWinding` is added to it, and the speed falls by `mountainSlowdown`.
 */
const TERRAIN_EFFECTS = {
  motorway: { winding: 1.02, mountainWinding: 0.04, mountainSlowdown: 0.04 },
  main: { winding: 1.03, mountainWinding: 0.2, mountainSlowdown: 0.25 },
  minor: { winding: 1.04, mountainWinding: 0.3, mountainSlowdown: 0.3 },
  local: { winding: 1.25, mountainWinding: 0.5, mountainSlowdown: 0.2 },
  ferry: { winding: 1, mountainWinding: 0, mountainSlowdown: 0 },
};

function calculateDurationS(distanceM: number, speedKmh: number): number {
  return (distanceM / 1000 / speedKmh) * 3600;
}

/** A lower bound of the driving time between two points that are `distanceM` apart. */
export function calculateMinDurationS(distanceM: number): number {
  return calculateDurationS(distanceM, MAX_SPEED_KMH);
}

/** Estimates the real distance and the driving time of `lengthM` of drawn road. */
export function estimateTravelCost(lengthM: number, road: RoadAttributes): TravelCost {
  const { roadClass, countryCode, reliefM, urbanShare } = road;
  const { winding, mountainWinding, mountainSlowdown } = TERRAIN_EFFECTS[roadClass];
  const ruggedness = Math.max(
    0,
    Math.min(1, (reliefM - FLAT_RELIEF_M) / (MOUNTAIN_RELIEF_M - FLAT_RELIEF_M)),
  );
  const speedsKmh = SPEEDS_BY_COUNTRY.get(countryCode) ?? DEFAULT_SPEEDS_KMH;
  const flatSpeedKmh = roadClass === 'ferry' ? FERRY_SPEED_KMH : speedsKmh[roadClass];

  const distanceM = lengthM * (winding + mountainWinding * ruggedness);
  const speedKmh =
    flatSpeedKmh * (1 - mountainSlowdown * ruggedness) * (1 - URBAN_SLOWDOWN * urbanShare);
  return { distanceM, durationS: calculateDurationS(distanceM, speedKmh) };
}

export function sumTravelCosts(costs: TravelCost[]): TravelCost {
  return {
    distanceM: Math.round(costs.reduce((sum, cost) => sum + cost.distanceM, 0)),
    durationS: Math.round(costs.reduce((sum, cost) => sum + cost.durationS, 0)),
  };
}
