import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Sun } from '../shapes/nature';
import { Positioned } from '../shapes/Positioned';

const QUAY_Y = 166;
const ROOF_PATHS = {
  gable: 'l18-18l18 18',
  stepped: 'h5v-7h6v-7h14v7h6v7h5',
  curved: 'q8 0 9-8a9 9 0 0 1 18 0q1 8 9 8',
};

interface TownhouseProps {
  x: number;
  floorCount: number;
  roof: keyof typeof ROOF_PATHS;
  color: 'middle' | 'near' | 'deep' | 'accent';
}

const TOWNHOUSES: TownhouseProps[] = [
  { x: -6, floorCount: 3, roof: 'gable', color: 'near' },
  { x: 30, floorCount: 2, roof: 'stepped', color: 'middle' },
  { x: 66, floorCount: 3, roof: 'curved', color: 'deep' },
  { x: 102, floorCount: 2, roof: 'gable', color: 'accent' },
  { x: 138, floorCount: 3, roof: 'stepped', color: 'middle' },
  { x: 204, floorCount: 2, roof: 'curved', color: 'near' },
  { x: 240, floorCount: 3, roof: 'gable', color: 'accent' },
  { x: 276, floorCount: 2, roof: 'stepped', color: 'deep' },
  { x: 312, floorCount: 3, roof: 'curved', color: 'middle' },
  { x: 348, floorCount: 2, roof: 'gable', color: 'near' },
  { x: 384, floorCount: 3, roof: 'stepped', color: 'deep' },
];

function Townhouse({ x, floorCount, roof, color }: TownhouseProps): ReactNode {
  const palette = usePalette();
  const windowsPath = Array.from(
    { length: floorCount },
    (_, floorIndex) => `M6 ${-15 - floorIndex * 15}h5v8h-5Zm9.5 0h5v8h-5Zm9.5 0h5v8h-5Z`,
  ).join('');

  return (
    <Positioned x={x} y={QUAY_Y}>
      <Path d={`M0 0V${-6 - floorCount * 15}${ROOF_PATHS[roof]}V0Z`} fill={palette[color]} />
      <Path
        d={windowsPath}
        fill={color === 'accent' ? palette.light : palette.glow}
        opacity={0.9}
      />
    </Positioned>
  );
}

function ClockTower({ x }: { x: number }): ReactNode {
  const { deep, glow, light } = usePalette();
  return (
    <Positioned x={x} y={QUAY_Y}>
      <Path d="M-15 0V-92H-18Q-4-104 0-130Q4-104 18-92H15V0Z" fill={deep} />
      <Circle cy={-77} r={9} fill={light} />
      <Path d="M0-83V-77L4-74" fill="none" stroke={deep} strokeWidth={1.5} strokeLinecap="round" />
      <Path d="M-3-44V-54a3 3 0 0 1 6 0V-44ZM-7 0V-16a7 7 0 0 1 14 0V0Z" fill={glow} />
    </Positioned>
  );
}

export function CityScene(): ReactNode {
  const { haze, far, near, deep, glow } = usePalette();
  return (
    <>
      <Sun x={256} y={66} />
      <Cloud x={112} y={56} scale={0.85} />
      <Cloud x={346} y={58} scale={0.65} />
      <Birds x={40} y={62} scale={0.9} />
      <Path
        d="M0 170V96H22V82H46V104H72V88H98V74H120V100H150V84H172V104H214V92H238V108H286V84H304V72H322V98H350V80H374V100H390V170Z"
        fill={haze}
      />
      <Path
        d="M20 170V106H62V120H100V104a20 20 0 0 1 19-20V74h2V84a20 20 0 0 1 19 20V120H206V104H236V118H280V102H310V116H352V104H390V170Z"
        fill={far}
      />
      {TOWNHOUSES.map((townhouse) => (
        <Townhouse key={townhouse.x} {...townhouse} />
      ))}
      <ClockTower x={189} />
      <Rect y={QUAY_Y} width={390} height={54} fill={near} />
      <Rect y={QUAY_Y} width={390} height={7} fill={deep} />
      <Path
        d="M172 181h34M178 189h22M183 197h12M106 181h28M113 189h14M244 181h28M250 189h18M255 197h8M34 183h26M42 191h12M318 183h26M325 191h12"
        stroke={glow}
        strokeWidth={2.2}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Path d="M0 206Q50 198 110 206T250 206T390 204V220H0Z" fill={deep} opacity={0.4} />
    </>
  );
}
