import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Canvas } from './Canvas';
import { CityScene } from './covers/CityScene';
import { HomeScene } from './covers/HomeScene';
import { RoadTripScene } from './covers/RoadTripScene';
import { TrekScene } from './covers/TrekScene';
import { WorkshopScene } from './covers/WorkshopScene';
import { selectPalette } from './select-palette';

/** Each scene is 390 by 220, with its subject in the central square. */
const SCENES = {
  trek: TrekScene,
  roadTrip: RoadTripScene,
  workshop: WorkshopScene,
  family: HomeScene,
  other: CityScene,
};

interface SceneProps {
  type: keyof typeof SCENES;
  /** Selects the palette. Pass the event's id. */
  seed: string;
}

interface CoverProps extends SceneProps, Pick<ViewProps, 'style' | 'children'> {
  /** Fades the scene, for a past or cancelled event. */
  isMuted?: boolean;
  /** The size and radius, such as `h-44` or `h-[72px] w-[72px] rounded-control`. */
  className?: string;
}

const CoverScene = memo(function CoverScene({ type, seed }: SceneProps): ReactNode {
  const Scene = SCENES[type];
  return (
    <Canvas width={390} height={220} palette={selectPalette(seed)}>
      <Scene />
    </Canvas>
  );
});

/** An event's illustrated cover. `children`, such as a Badge, are drawn over it. */
export function Cover({
  type,
  seed,
  isMuted,
  className = '',
  style,
  children,
}: CoverProps): ReactNode {
  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        <CoverScene type={type} seed={seed} />
        {isMuted && <View className="absolute inset-0 bg-foreground-subtle/40" />}
      </View>
      {children}
    </View>
  );
}
