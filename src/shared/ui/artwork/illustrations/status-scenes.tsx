import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Peak } from '../shapes/nature';
import { Sparkle, Tent } from '../shapes/objects';
import { Landscape } from './Landscape';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function SettledScene(): ReactNode {
  const { near, paper } = usePalette();
  return (
    <>
      <Landscape />
      <Circle cx={100} cy={94} r={54} fill={paper} opacity={0.3} />
      <Circle cx={100} cy={94} r={42} fill={paper} />
      <Path d="M81 95L95 109L120 81" stroke={near} strokeWidth={9} {...ROUND_STROKE} />
      <Sparkle x={158} y={60} scale={1.2} />
      <Sparkle x={40} y={72} />
      <Sparkle x={62} y={36} scale={0.7} />
    </>
  );
}

export function ExpiredInviteScene(): ReactNode {
  const { accent, deep, glow, paper } = usePalette();
  return (
    <>
      <Cloud x={42} y={76} scale={0.7} />
      <Birds x={144} y={68} scale={0.8} />
      <Landscape />
      <Ellipse cx={100} cy={165} rx={44} ry={5} fill={deep} opacity={0.5} />
      <Path
        d="M73 52H127C127 84 106 94 106 104S127 124 127 156H73C73 124 94 114 94 104S73 84 73 52Z"
        fill={paper}
        opacity={0.94}
      />
      <Path d="M78 156C79 140 92 134 100 126C108 134 121 140 122 156Z" fill={glow} />
      <Path d="M100 108v1M100 117v1" stroke={glow} strokeWidth={3} {...ROUND_STROKE} />
      <Rect x={64} y={44} width={72} height={10} rx={5} fill={accent} />
      <Rect x={64} y={154} width={72} height={10} rx={5} fill={accent} />
    </>
  );
}

export function OfflineScene(): ReactNode {
  const { accent, middle, paper } = usePalette();
  return (
    <>
      <Landscape>
        <Peak x={44} y={92} scale={0.5} />
        <Peak x={160} y={96} scale={0.45} />
      </Landscape>
      <Path d="M66 108a21 21 0 0 1-2-42a32 32 0 0 1 61-8a25 25 0 0 1 11 50Z" fill={paper} />
      <Path
        d="M79 73a30 30 0 0 1 42 0M87 83a18 18 0 0 1 26 0"
        stroke={middle}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Circle cx={100} cy={93} r={3.6} fill={middle} />
      <Path d="M83 58L118 96" stroke={paper} strokeWidth={11} {...ROUND_STROKE} />
      <Path d="M83 58L118 96" stroke={accent} strokeWidth={5} {...ROUND_STROKE} />
      <Tent x={100} y={170} />
    </>
  );
}

export function ErrorScene(): ReactNode {
  const { accent, deep, light, paper } = usePalette();
  return (
    <>
      <Cloud x={46} y={70} scale={0.75} />
      <Cloud x={156} y={62} scale={0.6} />
      <Landscape />
      <Ellipse cx={97} cy={174} rx={24} ry={4} fill={deep} opacity={0.6} />
      <G transform="rotate(4 100 120)">
        <Rect x={96} y={116} width={8} height={58} rx={2} fill={light} />
        <Path
          d="M100 48L140 118H60Z"
          fill={paper}
          stroke={accent}
          strokeWidth={9}
          strokeLinejoin="round"
        />
        <Path d="M100 77V93" stroke={deep} strokeWidth={7} {...ROUND_STROKE} />
        <Circle cx={100} cy={104} r={4} fill={deep} />
      </G>
    </>
  );
}

export function SearchScene(): ReactNode {
  const { accent, far, glow, light, middle, paper } = usePalette();
  return (
    <>
      <Cloud x={156} y={66} scale={0.65} />
      <Landscape />
      <Path d="M122 120L148 148" stroke={accent} strokeWidth={14} {...ROUND_STROKE} />
      <Circle cx={92} cy={88} r={39} fill={light} />
      <Circle cx={107} cy={73} r={8} fill={glow} />
      <Path d="M56 102L80 74L100 98L110 90L127 105A39 39 0 0 1 56 102Z" fill={far} />
      <Path d="M60 110Q92 98 123 112A39 39 0 0 1 60 110Z" fill={middle} />
      <Circle cx={92} cy={88} r={40} fill="none" stroke={paper} strokeWidth={9} />
    </>
  );
}

export function VerificationScene(): ReactNode {
  const { accent, deep, paper } = usePalette();
  return (
    <>
      <Landscape />
      <Path
        d="M100 42Q120 56 144 58V98C144 128 122 146 100 156C78 146 56 128 56 98V58Q80 56 100 42Z"
        fill={paper}
      />
      <Path d="M100 42Q120 56 144 58V98C144 128 122 146 100 156Z" fill={deep} opacity={0.07} />
      <Circle cx={100} cy={96} r={25} fill={accent} />
      <Path d="M89 97L97 105L112 88" stroke={paper} strokeWidth={6} {...ROUND_STROKE} />
      <Sparkle x={162} y={68} />
      <Sparkle x={38} y={74} scale={0.75} />
    </>
  );
}
