import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Participant } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import type { MapPoint } from '@/shared/device';
import { MapView, type MapCamera, type MapLine, type MapMarker } from '@/shared/map';
import { Avatar, getMemberColor, useThemeColors } from '@/shared/ui';

import { getRecentPath, type MemberTrack } from '../model/replay-tracks';
import type { Playback } from '../model/use-playback';

/** Only this part of a trail is redrawn on each tick. */
const RECENT_FRAME_COUNT = 240;
const MAX_FIT_POINT_COUNT = 300;
const MAX_FIT_ZOOM = 16;
/** A following camera moves in steps, so that each transition ends before the next one starts. */
const CAMERA_STEP_S = 0.5;

/** `free` leaves the map where the user has moved it. */
export type ReplayFocus =
  { kind: 'everyone' | 'free'; userId?: undefined } | { kind: 'member'; userId: string };

interface ReplayMapProps {
  tracks: MemberTrack[];
  playback: Playback;
  focus: ReplayFocus;
  onFocusChange(focus: ReplayFocus): void;
}

const ReplayPin = memo(function ReplayPin({
  participant,
}: {
  participant: Participant;
}): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View className="rounded-full bg-on-media p-0.5" style={SHADOWS.control}>
        <Avatar {...participant} size={28} />
      </View>
    </View>
  );
});

function buildOverview(tracks: MemberTrack[]): { segments: MapPoint[][]; camera: MapCamera } {
  const segments = tracks.flatMap((track) => track.segments.map(({ points }) => points));
  const allPoints = segments.flat();
  const stride = Math.ceil(allPoints.length / MAX_FIT_POINT_COUNT);
  const points = allPoints.filter((_, index) => index % stride === 0);
  return { segments, camera: { kind: 'fit', points, maxZoom: MAX_FIT_ZOOM } };
}

function buildFollowCamera(
  { segments }: MemberTrack,
  { frame, isPlaying, framesPerSecond }: Playback,
): MapCamera | null {
  const stepFrameCount = framesPerSecond * CAMERA_STEP_S;
  const cameraFrame = isPlaying ? Math.ceil(frame / stepFrameCount) * stepFrameCount : frame;
  const points = getRecentPath(segments, cameraFrame, RECENT_FRAME_COUNT);
  const nextPoints = getRecentPath(segments, cameraFrame + RECENT_FRAME_COUNT / 2, 0);
  return points.length > 0
    ? { kind: 'fit', points: [...points, ...nextPoints], maxZoom: MAX_FIT_ZOOM }
    : null;
}

export function ReplayMap({ tracks, playback, focus, onFocusChange }: ReplayMapProps): ReactNode {
  const { t } = useTranslation('history');
  const colors = useThemeColors();
  const overview = useMemo(() => buildOverview(tracks), [tracks]);
  const followedTrack = tracks.find(({ participant }) => participant.userId === focus.userId);
  const camera = (followedTrack && buildFollowCamera(followedTrack, playback)) ?? overview.camera;

  const lines: MapLine[] = [
    { id: 'overview', segments: overview.segments, color: colors['foreground-subtle'], width: 2.5 },
  ];
  const markers: MapMarker[] = [];
  for (const [index, { participant, segments }] of tracks.entries()) {
    const { userId, displayName, joinIndex } = participant;
    const path = getRecentPath(segments, playback.frame, RECENT_FRAME_COUNT);
    const position = path.at(-1);
    if (!position) continue;
    // Earlier lines are wider, so that each colour shows on a shared path.
    const width = 3 + (5 * (tracks.length - 1 - index)) / tracks.length;
    lines.push({
      id: `recent-${userId}`,
      segments: [path],
      color: getMemberColor(joinIndex),
      width,
    });
    markers.push({
      id: userId,
      position,
      label: t('replay.pin', { name: displayName }),
      view: <ReplayPin participant={participant} />,
      zIndex: userId === focus.userId ? 2 : 1,
      // Moving pins would jump between offsets.
      avoidsOverlap: !playback.isPlaying,
    });
  }

  return (
    <MapView
      camera={focus.kind === 'free' ? null : camera}
      lines={lines}
      markers={markers}
      onUserGesture={() => onFocusChange({ kind: 'free' })}
    />
  );
}
