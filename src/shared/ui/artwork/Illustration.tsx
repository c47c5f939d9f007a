import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCENE_PALETTES } from '../../config';
import { Canvas } from './Canvas';
import {
  AlbumScene,
  CallScene,
  ChatScene,
  EventsScene,
  ExpensesScene,
  MapScene,
  PeopleScene,
} from './illustrations/feature-scenes';
import {
  ErrorScene,
  ExpiredInviteScene,
  OfflineScene,
  SearchScene,
  SettledScene,
  VerificationScene,
} from './illustrations/status-scenes';

const { alpine, autumn, lavender, meadow, sunset } = SCENE_PALETTES;

/** Each scene is 200 by 200. */
const ILLUSTRATIONS = {
  album: { Scene: AlbumScene, palette: lavender },
  call: { Scene: CallScene, palette: meadow },
  chat: { Scene: ChatScene, palette: sunset },
  error: { Scene: ErrorScene, palette: sunset },
  events: { Scene: EventsScene, palette: sunset },
  expenses: { Scene: ExpensesScene, palette: sunset },
  expiredInvite: { Scene: ExpiredInviteScene, palette: autumn },
  map: { Scene: MapScene, palette: meadow },
  offline: { Scene: OfflineScene, palette: alpine },
  people: { Scene: PeopleScene, palette: sunset },
  search: { Scene: SearchScene, palette: sunset },
  settled: { Scene: SettledScene, palette: meadow },
  verification: { Scene: VerificationScene, palette: alpine },
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** A round scene for an empty, error or offline state. */
export function Illustration({ name, size = 200 }: IllustrationProps): ReactNode {
  const { Scene, palette } = ILLUSTRATIONS[name];
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Canvas width={200} height={200} palette={palette}>
        <Scene />
      </Canvas>
    </View>
  );
}
