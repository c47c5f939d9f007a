import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Positioned, type Position } from '../shapes/Positioned';

function PendantLamp(position: Position): ReactNode {
  const { deep, light, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M-13 0L-44 122H44L13 0Z" fill={light} opacity={0.22} />
      <Circle r={5} fill={paper} />
      <Path d="M-15 0a15 14 0 0 1 14.3-14V-70h1.4V-14A15 14 0 0 1 15 0Z" fill={deep} />
    </Positioned>
  );
}

function Stool(position: Position): ReactNode {
  const { accent, deep } = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M-11 0L-7-24M11 0L7-24M-9-10H9"
        stroke={deep}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Rect x={-14} y={-29} width={28} height={7} rx={3.5} fill={accent} />
    </Positioned>
  );
}

function ArchedWindow(position: Position): ReactNode {
  const { far, glow, light, middle, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M-30 0V-58a30 30 0 0 1 60 0V0Z" fill={light} />
      <Circle cx={13} cy={-60} r={8} fill={glow} />
      <Path d="M-30-22L-12-44L6-24L16-32L30-18V0H-30Z" fill={far} />
      <Path d="M-30-12Q-8-22 30-8V0H-30Z" fill={middle} />
      <Path
        d="M-30 0V-58a30 30 0 0 1 60 0V0M0-88V0M-30-48H30M-35 0H35"
        fill="none"
        stroke={paper}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Positioned>
  );
}

function Whiteboard(position: Position): ReactNode {
  const { accent, deep, far, glow, haze, middle, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Rect x={-57} y={-72} width={120} height={76} rx={6} fill={deep} opacity={0.12} />
      <Rect x={-60} y={-76} width={120} height={76} rx={6} fill={paper} />
      <Path d="M-47-62H-12M-47-54H-26" stroke={haze} strokeWidth={3.4} strokeLinecap="round" />
      <Path
        d="M-47-16L-33-31L-22-23L-4-43"
        fill="none"
        stroke={middle}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={-4} cy={-43} r={4} fill={accent} />
      <Path d="M12-63l16-1l1 16l-16 1Z" fill={glow} />
      <Path d="M34-63l16 1l-1 16l-16-1Z" fill={accent} />
      <Path d="M13-40l16 1l-1 16l-16-1Z" fill={far} />
      <Path d="M33-39l16-1l1 16l-16 1Z" fill={glow} />
    </Positioned>
  );
}

function Desk(position: Position): ReactNode {
  const { accent, deep, glow, light, near, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M-80 0L-73-40M80 0L73-40" stroke={deep} strokeWidth={4.5} strokeLinecap="round" />
      <Rect x={-66} y={-69} width={36} height={25} rx={3} fill={deep} />
      <Circle cx={-48} cy={-57} r={2.6} fill={light} />
      <Path d="M-8-57H3V-45H-8ZM3-55a4 4 0 0 1 0 8v-2a2 2 0 0 0 0-4Z" fill={paper} />
      <Rect x={32} y={-51} width={36} height={6} rx={1.5} fill={near} />
      <Rect x={36} y={-56} width={30} height={5} rx={1.5} fill={accent} />
      <Rect x={34} y={-60} width={27} height={4} rx={1.5} fill={glow} />
      <Rect x={-88} y={-45} width={176} height={7} rx={3.5} fill={light} />
    </Positioned>
  );
}

function PottedPlant(position: Position): ReactNode {
  const { deep, near, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M0-22C-14-46-12-72 2-90C14-68 12-44 0-22Z" fill={near} />
      <Path
        d="M-1-22C-20-30-30-48-28-66C-12-58-2-42-1-22ZM1-22C4-42 14-56 30-62C30-44 20-28 1-22Z"
        fill={deep}
      />
      <Path d="M-15-25H15L12-3Q11.5 0 8 0H-8Q-11.5 0-12-3Z" fill={paper} />
    </Positioned>
  );
}

export function WorkshopScene(): ReactNode {
  const { middle, near } = usePalette();
  return (
    <>
      <Rect y={138} width={390} height={44} fill={middle} />
      <Rect y={178} width={390} height={42} fill={near} />
      <ArchedWindow x={46} y={128} scale={0.9} />
      <PendantLamp x={110} y={56} />
      <PendantLamp x={280} y={56} />
      <Whiteboard x={195} y={116} />
      <Desk x={195} y={196} />
      <Stool x={150} y={203} />
      <Stool x={195} y={203} />
      <Stool x={240} y={203} />
      <PottedPlant x={344} y={192} scale={1.08} />
    </>
  );
}
