import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Pine, RoundTree, Sun } from '../shapes/nature';
import { Positioned, type Position } from '../shapes/Positioned';

function House(position: Position): ReactNode {
  const { accent, deep, glow, light, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M31-88C24-96 38-100 32-110"
        fill="none"
        stroke={paper}
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Rect x={26} y={-82} width={10} height={18} rx={1} fill={deep} />
      <Rect y={-42} width={58} height={42} fill={light} />
      <Rect y={-42} width={58} height={42} fill={deep} opacity={0.12} />
      <Path d="M-14-70H48L66-38H8Z" fill={accent} />
      <Path d="M-56 0V-46L-21-82L14-46V0Z" fill={light} />
      <Path
        d="M-61-42L-21-83L19-42"
        fill="none"
        stroke={deep}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={-21} cy={-54} r={6.5} fill={glow} stroke={deep} strokeWidth={1.6} />
      <Path d="M-14 0V-23a9 9 0 0 1 18 0V0Z" fill={accent} />
      <Circle cx={0} cy={-14} r={1.2} fill={light} />
      <Path d="M-45-31h19v18h-19ZM26-29h22v16H26Z" fill={glow} />
      <Path
        d="M-45-31h19v18h-19ZM-35.5-31v18M-45-22h19M26-29h22v16H26ZM37-29v16"
        fill="none"
        stroke={deep}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Positioned>
  );
}

function Fence(position: Position): ReactNode {
  const { light } = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M-24 0V-14M-12 0V-14M0 0V-14M12 0V-14M24 0V-14M-29-9H29"
        stroke={light}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Positioned>
  );
}

export function HomeScene(): ReactNode {
  const { haze, far, middle, near, light } = usePalette();
  return (
    <>
      <Sun x={122} y={74} />
      <Cloud x={288} y={60} />
      <Cloud x={44} y={82} scale={0.7} />
      <Birds x={330} y={78} scale={0.9} />
      <Path d="M0 116Q50 92 120 114T260 106T390 108V220H0Z" fill={haze} />
      <Path d="M0 128Q60 142 150 126T300 126T390 122V220H0Z" fill={far} />
      <Path d="M0 156Q100 138 200 146T390 148V220H0Z" fill={middle} />
      <Fence x={104} y={168} />
      <Fence x={288} y={168} />
      <RoundTree x={282} y={160} scale={1.05} />
      <RoundTree x={326} y={166} scale={0.7} />
      <RoundTree x={62} y={168} scale={0.85} />
      <House x={194} y={168} />
      <Path d="M0 186Q90 172 196 186T390 180V220H0Z" fill={near} />
      <Path
        d="M180 168C176 186 204 196 176 220H232C240 196 198 184 198 168Z"
        fill={light}
        opacity={0.92}
      />
      <Pine x={20} y={212} scale={1.3} />
      <Pine x={348} y={214} scale={0.8} />
      <Pine x={374} y={210} scale={1.25} />
    </>
  );
}
