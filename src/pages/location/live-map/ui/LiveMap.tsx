import { useIsFocused, useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSharingOpen, useEventLocations, useServerNow } from '@/entities/location';
import { useParticipants } from '@/entities/participant';
import { usePlannedRoute } from '@/entities/plan';
import { GpxButton, useImportedRoute } from '@/features/exchange-gpx';
import { SosButton, useSosAlerts } from '@/features/manage-sos';
import { SharingSwitch, useIsSharing, useOwnPosition } from '@/features/share-location';
import { useIsOnline, type Event } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import { MapSheetLayout } from '@/shared/map';
import type { RootStackParamList } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  Banner,
  Button,
  Divider,
  Header,
  IconButton,
  ListSkeleton,
  OfflineBanner,
  QueryState,
} from '@/shared/ui';

import { listMapMembers } from '../model/map-members';
import { useMapFocus } from '../model/use-map-focus';
import { useTrails, useUnsentSegments } from '../model/use-trails';
import { DeleteTrailButton } from './DeleteTrailButton';
import { GroupMap } from './GroupMap';
import { MemberList } from './MemberList';
import { ModeToggle } from './ModeToggle';
import { PastTripPanel } from './PastTripPanel';
import { SharedPointRow } from './SharedPointRow';

/** People can still be out after the planned end. */
const SOS_GRACE_PERIOD_MS = 48 * 60 * 60_000;

interface LiveMapProps {
  event: Event;
  params: RootStackParamList['LiveMap'];
}

/** The SOS button and the switch need only `event`, so they work when nothing else has loaded. */
export function LiveMap({ event, params }: LiveMapProps): ReactNode {
  const { t } = useTranslation(['location', 'common']);
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isOpen = isSharingOpen(event, nowMs);
  const isSharing = useIsSharing(event.id);
  const participantsQuery = useParticipants(event.id);
  const query = combineQueries({
    participants: participantsQuery,
    locations: useEventLocations(event.id),
  });
  const hasFailed = Boolean(query.error) && isOnline;
  const ownUserId = useCurrentUserId();
  const alerts = useSosAlerts().filter(({ eventId }) => eventId === event.id);
  const trails = useTrails(event.id);
  const unsentSegments = useUnsentSegments(
    event.id,
    trails.find(({ userId }) => userId === ownUserId),
  );
  const itineraryRoute = usePlannedRoute(event.id);
  const { lines: importedLines, waypoints } = useImportedRoute(event.id);
  const plannedRoute = importedLines.length > 0 ? importedLines : itineraryRoute;
  const members = listMapMembers({
    participants: participantsQuery.data ?? [],
    locations: query.data?.locations.members ?? [],
    alerts,
    ownUserId,
    ownPosition: useOwnPosition(isOpen || alerts.length > 0, isFocused),
    nowMs,
  });
  const ownLocation = members.find(({ isOwn }) => isOwn)?.location;
  const trailMembers = members.filter(
    ({ participant, location }) =>
      location?.lastPingAt || trails.some(({ userId }) => userId === participant.userId),
  );
  const focus = useMapFocus(params, {
    members,
    listContextPoints() {
      const trailPoints = trails.flatMap(({ segments }) => segments.flat());
      if (trailPoints.length > 1) return trailPoints;
      const importedPoints = [...importedLines.flat(), ...waypoints];
      return importedPoints.length > 0
        ? importedPoints
        : [event.meetup ?? event.origin, ...plannedRoute.flat()];
    },
  });

  return (
    <MapSheetLayout
      map={
        <GroupMap
          members={members}
          trails={trails}
          unsentSegments={unsentSegments}
          plannedRoute={plannedRoute}
          waypoints={waypoints}
          meetup={event.meetup}
          focus={focus}
        />
      }
      header={
        <>
          <Header variant="floating" actions={<GpxButton event={event} />} />
          {isOpen && <ModeToggle event={event} />}
        </>
      }
      controls={
        <>
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('map.showEveryone')}
            onPress={() => focus.setFocus({ kind: 'everyone' })}
          />
          {nowMs < Date.parse(event.endAt) + SOS_GRACE_PERIOD_MS && <SosButton event={event} />}
        </>
      }
    >
      {focus.sharedPoint && <SharedPointRow point={focus.sharedPoint} />}
      {isOpen && (
        <SharingSwitch event={event} isSharingOnServer={ownLocation?.isSharing ?? false} />
      )}
      <OfflineBanner message={t(isSharing ? 'map.offlineSharing' : 'map.offline')} />
      {hasFailed && (
        <Banner
          tone="warning"
          message={t('map.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        />
      )}
      {isOpen && !hasFailed && <Divider />}
      {!isOpen && members.some(({ sos, isOwn }) => sos && !isOwn) && (
        <MemberList
          members={members.filter(({ sos, isOwn }) => sos || isOwn)}
          focus={focus}
          nowMs={nowMs}
        />
      )}
      {(query.data || !hasFailed) && (
        <QueryState
          isCompact
          query={query}
          skeleton={<ListSkeleton rowCount={3} leadingShape="circle" leadingSize={40} />}
        >
          {() =>
            isOpen ? (
              <MemberList members={members} focus={focus} nowMs={nowMs} />
            ) : (
              <PastTripPanel event={event} members={trailMembers} />
            )
          }
        </QueryState>
      )}
      {isOpen && members.length === 1 && event.status === 'published' && (
        <Button
          variant="soft"
          icon={UserPlus}
          label={t('member.invite')}
          onPress={() => navigation.navigate('Invite', { eventId: event.id })}
        />
      )}
      {trailMembers.some(({ isOwn }) => isOwn) && <DeleteTrailButton eventId={event.id} />}
    </MapSheetLayout>
  );
}
