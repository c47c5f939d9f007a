import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeMemberStatus,
  formatRecentTime,
  useEventLocations,
  useServerNow,
} from '@/entities/location';
import { useParticipants } from '@/entities/participant';
import type { LocationMessage } from '@/shared/api';
import type { RootStackParamList } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import { Avatar, Badge, Icon, Text, Touchable } from '@/shared/ui';

import { useIsSharing } from '../model/sharing-store';
import { ContourBackdrop } from './ContourBackdrop';

interface LocationMessageCardProps {
  eventId: string;
  message: Pick<LocationMessage, 'senderId' | 'sentAt' | 'payload'>;
  /** The message's time and delivery mark. */
  status: ReactNode;
  onLongPress?(): void;
}

interface CardFrameProps extends LocationMessageCardProps {
  title: string;
  subtitle: string;
  isActive: boolean;
  mapParams?: Omit<RootStackParamList['LiveMap'], 'eventId'>;
  children: ReactNode;
}

function CardFrame({
  eventId,
  status,
  onLongPress,
  title,
  subtitle,
  isActive,
  mapParams,
  children,
}: CardFrameProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('LiveMap', { eventId, ...mapParams })}
      onLongPress={onLongPress && (() => onLongPress())}
      className="w-[260px] max-w-full overflow-hidden rounded-card border border-border bg-card"
    >
      <View className="h-[116px] items-center justify-center">
        <ContourBackdrop isActive={isActive} />
        {children}
      </View>
      <View className="gap-px px-3 py-2.5">
        <Text weight="semibold">{title}</Text>
        <View className="flex-row items-end gap-2">
          <Text variant="label" color="foreground-muted" className="flex-1">
            {subtitle}
          </Text>
          {status}
        </View>
      </View>
    </Touchable>
  );
}

function PinCard(props: LocationMessageCardProps): ReactNode {
  const { t } = useTranslation('location');
  const { lat, lng } = props.message.payload;
  return (
    <CardFrame
      {...props}
      isActive
      title={t('message.pin')}
      subtitle={t('message.pinHint')}
      mapParams={{ lat: String(lat), lng: String(lng) }}
    >
      <View className="h-[50px] w-[50px] items-center justify-center rounded-full border-[3px] border-on-media bg-primary">
        <Icon icon={MapPin} size={22} color="on-primary" />
      </View>
    </CardFrame>
  );
}

function LiveCard(props: LocationMessageCardProps): ReactNode {
  const {
    eventId,
    message: { senderId, sentAt },
  } = props;
  const { t } = useTranslation('location');
  const nowMs = useServerNow();
  const { data: locations } = useEventLocations(eventId);
  const sender = useParticipants(eventId).data?.find(({ userId }) => userId === senderId);
  const isOwn = useCurrentUserId() === senderId;
  const isSharingLocally = useIsSharing(eventId) && isOwn;

  const location = locations?.members.find(({ userId }) => userId === senderId);
  // A card belongs to one sharing period, and stays ended when the next one starts.
  const periodEndAt = location?.sharingEndTimes.find((endAt) => endAt >= sentAt);
  const isLive = !periodEndAt && (isSharingLocally || Boolean(location?.isSharing));

  function describeState(): string {
    if (isLive)
      return location?.isSharing
        ? describeMemberStatus(location, null, nowMs)
        : t('status.locating');
    if (!locations) return t('message.pinHint');
    const endAt = periodEndAt ?? location?.sharingEndTimes.at(-1);
    return endAt ? t('message.endedAt', { time: formatRecentTime(endAt) }) : t('message.ended');
  }

  return (
    <CardFrame
      {...props}
      isActive={isLive}
      title={t('message.live')}
      subtitle={describeState()}
      mapParams={isLive ? { userId: senderId } : undefined}
    >
      <View className={`rounded-full p-3 ${isLive ? 'bg-primary/20' : 'opacity-50'}`}>
        <View className="rounded-full border-[3px] border-on-media">
          <Avatar displayName="" {...sender} size={44} />
        </View>
      </View>
      {isLive && (
        <View className="absolute left-2.5 top-2.5">
          <Badge isSolid hasDot tone="danger" label={t('message.liveBadge')} />
        </View>
      )}
    </CardFrame>
  );
}

export function LocationMessageCard(props: LocationMessageCardProps): ReactNode {
  return props.message.payload.isLive ? <LiveCard {...props} /> : <PinCard {...props} />;
}
