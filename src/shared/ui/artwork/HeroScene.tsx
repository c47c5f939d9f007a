import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Path } from 'react-native-svg';

import { SCENE_PALETTES } from '../../config';
import { Canvas } from './Canvas';
import { Birds, Cloud, Peak, Pine, Sun } from './shapes/nature';
import { Hiker, Tent, Van } from './shapes/objects';

const palette = SCENE_PALETTES.sunset;

const scene = (
  <Canvas width={390} height={420} palette={palette}>
    <Sun x={282} y={146} scale={1.35} />
    <Cloud x={58} y={142} scale={1.1} />
    <Cloud x={340} y={92} scale={0.85} />
    <Birds x={204} y={112} scale={1.15} />
    <Path
      d="M0 196L30 172L80 200L210 190L244 168L290 198L350 186L372 170L390 182V420H0Z"
      fill={palette.haze}
    />
    <Peak x={22} y={186} scale={0.7} />
    <Peak x={326} y={164} scale={0.9} />
    <Peak x={150} y={122} scale={1.3} />
    <Path d="M0 250Q50 222 112 240T226 240T322 242T390 230V420H0Z" fill={palette.middle} />
    <Pine x={300} y={278} scale={0.6} layer="near" />
    <Pine x={320} y={280} scale={0.8} layer="near" />
    <Pine x={340} y={280} scale={0.55} layer="near" />
    <Path d="M0 284Q100 264 200 270T390 274V420H0Z" fill={palette.near} />
    <Hiker x={78} y={274} jacket="paper" scale={0.9} />
    <Hiker x={102} y={272} jacket="glow" scale={0.95} />
    <Hiker x={128} y={271} jacket="accent" />
    <Path
      d="M174 269.4C150 274 120 282 124 297C132 322 250 320 240 348C232 372 150 388 96 420H262C312 384 326 342 282 318C246 300 162 304 157 290C155 282 170 275 186 269.6Z"
      fill={palette.light}
    />
    <Path
      d="M140 292C146 314 278 308 276 348C274 378 220 398 186 420"
      fill="none"
      stroke={palette.near}
      strokeWidth={1.8}
      strokeDasharray={[8, 8]}
      opacity={0.45}
    />
    <Van x={224} y={317} scale={1.15} />
    <Tent x={112} y={344} scale={0.95} />
    <Path
      d="M0 360Q70 356 120 384L60 420H0ZM390 350Q340 362 304 420H390Z"
      fill={palette.deep}
      opacity={0.35}
    />
    <Pine x={18} y={372} scale={2} />
    <Pine x={56} y={388} scale={1.35} />
    <Pine x={340} y={392} scale={1.3} />
    <Pine x={374} y={372} scale={2} />
  </Canvas>
);

/** The sign-in scene. Give it a height of at least 220; `children` are drawn over it. */
export function HeroScene({
  className = '',
  children,
  ...viewProps
}: Pick<ViewProps, 'className' | 'style' | 'children' | 'onLayout'>): ReactNode {
  return (
    <View {...viewProps} className={`overflow-hidden ${className}`}>
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        {scene}
      </View>
      {children}
    </View>
  );
}
