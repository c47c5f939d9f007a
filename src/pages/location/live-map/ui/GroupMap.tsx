import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildWaypointMarkers } from '@/features/exchange-gpx';
import type { Place } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { MapView, type MapLine, type MapMarker } from '@/shared/map';
import { getMemberColor, useThemeColors } from '@/shared/ui';

import type { MapMember } from '../model/map-members';
import type { MapFocusState } from '../model/use-map-focus';
import type { MemberTrail } from '../model/use-trails';
import { MemberPin, PlacePin } from './map-pins';

const MIN_TRAIL_WIDTH = 3;
const MAX_TRAIL_WIDTH = 9;

interface GroupMapProps {
  members: MapMember[];
  trails: MemberTrail[];
  /** The user's own path while it waits for a connection. */
  unsentSegments: MapPoint[][];
  plannedRoute: MapPoint[][];
  waypoints: Place[];
  meetup: Place | null;
  focus: MapFocusState;
}

/** Earlier trails are wider, so that each colour shows where the group took the same way. */
function getTrailWidth(index: number, trailCount: number): number {
  const step = Math.min(2, (MAX_TRAIL_WIDTH - MIN_TRAIL_WIDTH) / trailCount);
  return MIN_TRAIL_WIDTH + step * (trailCount - 1 - index);
}

function getPinZIndex({ participant, sos }: MapMember, followedUserId?: string): number {
  if (sos) return 3;
  return participant.userId === followedUserId ? 2 : 1;
}

export function GroupMap({
  members,
  trails,
  unsentSegments,
  plannedRoute,
  waypoints,
  meetup,
  focus,
}: GroupMapProps): ReactNode {
  const { t } = useTranslation(['location', 'sos']);
  const colors = useThemeColors();
  const { camera, followedUserId, sharedPoint, setFocus } = focus;

  const trailLines = trails.flatMap(({ userId, segments }, index): MapLine | [] => {
    const member = members.find(({ participant }) => participant.userId === userId);
    if (!member) return [];
    return {
      id: userId,
      segments,
      color: getMemberColor(member.participant.joinIndex),
      width: getTrailWidth(index, trails.length),
    };
  });
  const unsentLine = {
    id: 'unsent',
    segments: unsentSegments,
    color: getMemberColor(members.find(({ isOwn }) => isOwn)?.participant.joinIndex ?? 0),
    isDashed: true,
  };
  const routeLine = {
    id: 'route',
    segments: plannedRoute,
    color: colors['foreground-muted'],
    width: 3,
    isDashed: true,
  };

  const markers = members.flatMap((member): MapMarker | [] => {
    const {
      participant: { userId, displayName },
      point,
      sos,
      isOwn,
    } = member;
    if (!point) return [];
    return {
      id: userId,
      position: point,
      label: t(sos ? 'sos:marker' : 'member.pin', { name: isOwn ? t('member.you') : displayName }),
      view: <MemberPin member={member} />,
      zIndex: getPinZIndex(member, followedUserId),
      avoidsOverlap: true,
      onPress: () => setFocus({ kind: 'member', userId }),
    };
  });
  if (meetup)
    markers.push({
      id: 'meetup',
      position: meetup,
      label: t('map.meetup', { label: meetup.label }),
      view: <PlacePin icon={Flag} />,
    });
  if (sharedPoint)
    markers.push({
      id: 'sharedPoint',
      position: sharedPoint,
      label: t('map.sharedPoint'),
      view: <PlacePin icon={MapPin} />,
      zIndex: 4,
    });

  return (
    <MapView
      camera={camera}
      lines={[routeLine, unsentLine, ...trailLines]}
      markers={[...buildWaypointMarkers(waypoints), ...markers]}
      onUserGesture={() => setFocus({ kind: 'free' })}
    />
  );
}
