import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Peak, Pine, Sun } from '../shapes/nature';
import { Hiker, Tent } from '../shapes/objects';

export function TrekScene(): ReactNode {
  const { haze, middle, near, deep } = usePalette();
  return (
    <>
      <Sun x={268} y={68} />
      <Cloud x={104} y={66} />
      <Cloud x={350} y={84} scale={0.7} />
      <Path d="M0 112L30 88L62 110L130 96L250 108L330 112L364 92L390 108V220H0Z" fill={haze} />
      <Peak x={96} y={84} scale={0.78} />
      <Peak x={304} y={88} scale={0.74} />
      <Peak x={192} y={38} scale={1.1} />
      <Birds x={36} y={68} />
      <Path
        d="M0 146L44 130L104 152L150 142L214 156L282 134L336 150L390 132V220H0Z"
        fill={middle}
      />
      <Path
        d="M44 130L104 152L70 176L54 152ZM282 134L336 150L312 180L290 156Z"
        fill={deep}
        opacity={0.12}
      />
      <Pine x={300} y={180} scale={0.6} layer="near" />
      <Pine x={316} y={180} scale={0.46} layer="near" />
      <Pine x={92} y={182} scale={0.5} layer="near" />
      <Path d="M0 186Q90 178 160 174T300 178T390 170V220H0Z" fill={near} />
      <Hiker x={130} y={177} jacket="paper" scale={0.86} />
      <Hiker x={154} y={175} jacket="glow" scale={0.92} />
      <Hiker x={180} y={174} jacket="accent" scale={0.96} />
      <Tent x={252} y={184} scale={0.92} />
      <Path d="M0 204Q70 196 150 212T390 200V220H0Z" fill={deep} opacity={0.5} />
      <Pine x={20} y={208} scale={1.35} />
      <Pine x={50} y={210} />
      <Pine x={344} y={212} scale={0.95} />
      <Pine x={372} y={208} scale={1.4} />
    </>
  );
}
