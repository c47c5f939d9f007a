import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Event, Participant, TripReplay } from '@/shared/api';
import { MapSheetLayout } from '@/shared/map';
import { FontScaleLimit, Header } from '@/shared/ui';

import { decodeTracks } from '../model/replay-tracks';
import { usePlayback } from '../model/use-playback';
import { FollowChips } from './FollowChips';
import { PlaybackControls } from './PlaybackControls';
import { ReplayMap, type ReplayFocus } from './ReplayMap';

const SHEET_HEIGHT = 244;

interface ReplayPlayerProps {
  event: Event;
  participants: Participant[];
  /** It has at least two frames. */
  replay: TripReplay;
}

export function ReplayPlayer({ event, participants, replay }: ReplayPlayerProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tracks = useMemo(
    () => decodeTracks(replay.tracks, participants),
    [replay.tracks, participants],
  );
  const playback = usePlayback(replay.frameTimesS.length);
  const [focus, setFocus] = useState<ReplayFocus>({ kind: 'everyone' });

  return (
    <MapSheetLayout
      map={<ReplayMap tracks={tracks} playback={playback} focus={focus} onFocusChange={setFocus} />}
      header={<Header variant="floating" />}
      sheetFraction={(SHEET_HEIGHT + insets.bottom) / windowHeight}
    >
      <FontScaleLimit>
        <PlaybackControls playback={playback} frameTimesS={replay.frameTimesS} event={event} />
        <FollowChips tracks={tracks} focus={focus} onFocusChange={setFocus} />
      </FontScaleLimit>
    </MapSheetLayout>
  );
}
