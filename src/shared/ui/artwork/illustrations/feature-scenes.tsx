import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Birds, Cloud, Peak, Sun } from '../shapes/nature';
import { Hiker, Sparkle, Tent } from '../shapes/objects';
import { Landscape } from './Landscape';

export function EventsScene(): ReactNode {
  const { light } = usePalette();
  return (
    <>
      <Sun x={144} y={66} scale={0.85} />
      <Landscape>
        <Peak x={152} y={88} scale={0.5} />
        <Peak x={72} y={52} scale={0.8} />
      </Landscape>
      <Birds x={92} y={40} scale={0.8} />
      <Path
        d="M126 155C104 158 94 163 98 170C102 178 122 180 84 200H128C152 180 118 172 116 166C115 161 124 158 136 156Z"
        fill={light}
      />
      <Tent x={68} y={164} scale={0.8} />
    </>
  );
}

export function ChatScene(): ReactNode {
  const { accent, far, paper } = usePalette();
  return (
    <>
      <Landscape />
      <Path
        d="M52 44H112a16 16 0 0 1 16 16V78a16 16 0 0 1-16 16H60L44 106V92A16 16 0 0 1 36 78V60A16 16 0 0 1 52 44Z"
        fill={paper}
      />
      <Path d="M55 62H109M55 76H88" stroke={far} strokeWidth={6} strokeLinecap="round" />
      <Path
        d="M104 86H150a15 15 0 0 1 15 15V114a15 15 0 0 1-8 13V141L142 129H104a15 15 0 0 1-15-15V101A15 15 0 0 1 104 86Z"
        fill={accent}
      />
      {[111, 127, 143].map((x) => (
        <Circle key={x} cx={x} cy={108} r={4.5} fill={paper} />
      ))}
      <Sparkle x={150} y={58} />
    </>
  );
}

export function ExpensesScene(): ReactNode {
  const { accent, deep, far, glow, near, paper } = usePalette();
  return (
    <>
      <Landscape />
      <Ellipse cx={102} cy={168} rx={50} ry={5} fill={deep} opacity={0.5} />
      <G transform="rotate(-6 96 100)">
        <Path
          d="M60 48a8 8 0 0 1 8-8H124a8 8 0 0 1 8 8V152l-9-7l-9 7l-9-7l-9 7l-9-7l-9 7l-9-7l-9 7Z"
          fill={paper}
        />
        <Path
          d="M74 62H100M112 62H118M74 78H94M112 78H118M74 94H102M112 94H118"
          stroke={far}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M72 109H120" stroke={far} strokeWidth={1.5} strokeDasharray={[4, 4]} />
        <Path d="M74 124H86M104 124H118" stroke={near} strokeWidth={6} strokeLinecap="round" />
      </G>
      <Circle cx={136} cy={144} r={23} fill={glow} />
      <Circle
        cx={136}
        cy={144}
        r={17}
        fill="none"
        stroke={accent}
        strokeWidth={1.5}
        opacity={0.5}
      />
      <Path
        d="M128 144H144M136 136.5v0.1M136 151.5v0.1"
        stroke={accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Sparkle x={154} y={66} />
    </>
  );
}

export function MapScene(): ReactNode {
  const { accent, deep, light, near, paper } = usePalette();
  return (
    <>
      <Cloud x={52} y={58} scale={0.8} />
      <Landscape />
      <Path d="M46 92L82 82L118 92L154 82V152L118 162L82 152L46 162Z" fill={light} />
      <Path d="M82 82L118 92V162L82 152Z" fill={deep} opacity={0.1} />
      <Path
        d="M62 144C72 116 92 148 104 134S116 118 122 116"
        fill="none"
        stroke={near}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[1, 7]}
      />
      <Circle cx={62} cy={144} r={5} fill={near} />
      <Path
        d="M124 114C112 98 102 86 102 72a22 22 0 0 1 44 0C146 86 136 98 124 114Z"
        fill={accent}
      />
      <Circle cx={124} cy={72} r={8.5} fill={paper} />
    </>
  );
}

export function AlbumScene(): ReactNode {
  const { accent, far, glow, haze, light, near, paper } = usePalette();
  return (
    <>
      <Landscape />
      <G transform="rotate(-13 80 100)">
        <Rect x={42} y={52} width={74} height={88} rx={6} fill={light} />
        <Rect x={49} y={59} width={60} height={60} rx={3} fill={accent} />
      </G>
      <G transform="rotate(8 116 106)">
        <Rect x={76} y={60} width={80} height={94} rx={6} fill={paper} />
        <Rect x={83} y={67} width={66} height={66} fill={haze} />
        <Circle cx={133} cy={84} r={8} fill={glow} />
        <Path d="M105 133L131 102L149 120V133Z" fill={far} />
        <Path d="M83 133V116L103 92L136 133Z" fill={near} />
      </G>
      <Sparkle x={140} y={42} />
    </>
  );
}

export function PeopleScene(): ReactNode {
  return (
    <>
      <Sun x={100} y={78} scale={1.4} />
      <Birds x={138} y={54} scale={0.8} />
      <Landscape />
      <Hiker x={60} y={156} jacket="paper" scale={1.9} />
      <Hiker x={96} y={154} jacket="accent" scale={2.2} />
      <Hiker x={136} y={157} jacket="glow" scale={2} />
    </>
  );
}

export function CallScene(): ReactNode {
  const { accent, deep, paper } = usePalette();
  return (
    <>
      <Landscape />
      <Circle cx={100} cy={102} r={36} fill={paper} />
      <Path
        d="M56 106V94a44 44 0 0 1 88 0V106M144 122Q142 146 112 146"
        fill="none"
        stroke={deep}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect x={46} y={90} width={21} height={38} rx={10} fill={accent} />
      <Rect x={133} y={90} width={21} height={38} rx={10} fill={accent} />
      <Rect x={97} y={140} width={20} height={12} rx={6} fill={accent} />
      <Path
        d="M82 98v8M91 91v22M100 85v34M109 93v18M118 98v8"
        stroke={deep}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}
