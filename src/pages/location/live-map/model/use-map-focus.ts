import { useState } from 'react';

import type { MapPoint } from '@/shared/device';
import type { MapCamera } from '@/shared/map';
import type { RootStackParamList } from '@/shared/navigation';

import type { MapMember } from './map-members';

const MAX_FIT_ZOOM = 16;

type Params = RootStackParamList['LiveMap'];

/** `free` leaves the map where the user has moved it. */
type MapFocus = { kind: 'everyone' | 'sharedPoint' | 'free' } | { kind: 'member'; userId: string };

interface MapContent {
  members: MapMember[];
  /** Shown together with a single pin, or in place of none. */
  listContextPoints(): MapPoint[];
}

export interface MapFocusState {
  camera: MapCamera | null;
  followedUserId?: string;
  sharedPoint?: MapPoint;
  setFocus(focus: MapFocus): void;
}

/** The parameters can come from a link, so they are validated. */
function parseSharedPoint(params: Params): MapPoint | undefined {
  const point = { lat: Number(params.lat), lng: Number(params.lng) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined;
}

function buildFitCamera(points: MapPoint[]): MapCamera {
  return { kind: 'fit', points, maxZoom: MAX_FIT_ZOOM };
}

function getInitialFocus(params: Params): MapFocus {
  if (params.userId) return { kind: 'member', userId: params.userId };
  return { kind: parseSharedPoint(params) ? 'sharedPoint' : 'everyone' };
}

export function useMapFocus(
  params: Params,
  { members, listContextPoints }: MapContent,
): MapFocusState {
  // A choice lasts until the next navigation to this screen, which brings new `params`.
  const [choice, setChoice] = useState<{ focus: MapFocus; params: Params }>();
  const hasChoice = choice?.params === params;
  const focus = hasChoice ? choice.focus : getInitialFocus(params);
  const sharedPoint = parseSharedPoint(params);
  const followedUserId = focus.kind === 'member' ? focus.userId : undefined;

  function getCamera(): MapCamera | null {
    if (focus.kind === 'free') return null;
    const center =
      focus.kind === 'sharedPoint'
        ? sharedPoint
        : members.find(({ participant }) => participant.userId === followedUserId)?.point;
    const ownPoint = members.find(({ isOwn }) => isOwn)?.point;
    // A target from a message or an SOS opens together with the user's own position.
    if (center && ownPoint && !hasChoice) return buildFitCamera([center, ownPoint]);
    if (center) return { kind: 'center', center };

    const pins = members.flatMap(({ point }) => point ?? []);
    return buildFitCamera(pins.length > 1 ? pins : [...pins, ...listContextPoints()]);
  }

  return {
    camera: getCamera(),
    followedUserId,
    sharedPoint,
    setFocus: (nextFocus) => setChoice({ focus: nextFocus, params }),
  };
}
