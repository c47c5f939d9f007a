import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Peak, Pine, Sun } from '../shapes/nature';
import { Van } from '../shapes/objects';

export function RoadTripScene(): ReactNode {
  const { haze, middle, near, deep, light } = usePalette();
  return (
    <>
      <Sun x={254} y={68} />
      <Cloud x={58} y={76} scale={0.8} />
      <Cloud x={326} y={46} scale={0.7} />
      <Path
        d="M0 104L22 92L70 112L196 100L224 84L262 108L350 100L374 86L390 96V220H0Z"
        fill={haze}
      />
      <Peak x={44} y={96} scale={0.55} />
      <Peak x={312} y={70} scale={0.8} />
      <Peak x={146} y={48} />
      <Birds x={192} y={52} scale={0.9} />
      <Path d="M0 142Q46 118 104 134T214 132T316 134T390 126V220H0Z" fill={middle} />
      <Pine x={96} y={160} scale={0.5} layer="near" />
      <Pine x={111} y={160} scale={0.38} layer="near" />
      <Pine x={284} y={162} scale={0.42} layer="near" />
      <Pine x={299} y={163} scale={0.56} layer="near" />
      <Path d="M0 168Q100 150 200 154T390 158V220H0Z" fill={near} />
      <Path
        d="M170 153.3C146 156 116 161 120 171C126 186 236 184 230 199C226 207 190 213 160 220H268C296 208 298 190 262 181C226 172 152 174 149 166C148 161 164 157 180 153.4Z"
        fill={light}
      />
      <Path
        d="M135 168C140 181 266 176 263 197C262 206 238 214 216 220"
        fill="none"
        stroke={near}
        strokeWidth={1.4}
        strokeDasharray={[6, 6]}
        opacity={0.45}
      />
      <Van x={214} y={183} scale={0.92} />
      <Path d="M0 200Q60 194 120 220H0ZM390 194Q330 198 286 220H390Z" fill={deep} opacity={0.5} />
      <Pine x={22} y={206} scale={1.3} />
      <Pine x={52} y={210} />
      <Pine x={76} y={214} scale={0.66} />
      <Pine x={338} y={212} scale={0.95} />
      <Pine x={368} y={206} scale={1.35} />
    </>
  );
}
