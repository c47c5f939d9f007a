import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAccuracy, openInMapsApp } from '@/entities/location';
import { openSosSheet } from '@/features/manage-sos';
import { Badge, Button } from '@/shared/ui';

import type { MapMember } from '../model/map-members';

const KILOMETRES_PER_HOUR_FACTOR = 3.6;

interface MemberDetailsProps {
  member: MapMember;
  onStopFollowing(): void;
}

/** The measurements and actions of the followed member. */
export function MemberDetails({ member, onStopFollowing }: MemberDetailsProps): ReactNode {
  const { t, i18n } = useTranslation(['location', 'sos']);
  const { participant, location, point, status, sos } = member;
  const ping = location?.position;
  if (!point) return null;

  return (
    <View className="gap-1 pb-2">
      {ping && (
        <View className="flex-row flex-wrap gap-1.5">
          {ping.speed !== null && status === 'moving' && (
            <Badge
              icon={Gauge}
              label={t('member.speed', {
                value: Math.round(ping.speed * KILOMETRES_PER_HOUR_FACTOR),
              })}
            />
          )}
          {ping.altitudeM !== null && (
            <Badge
              icon={Mountain}
              label={t('member.altitude', {
                value: Math.round(ping.altitudeM).toLocaleString(i18n.language),
              })}
            />
          )}
          <Badge icon={Crosshair} label={formatAccuracy(ping.accuracyM)} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          size="small"
          variant="soft"
          icon={Navigation}
          label={t('openInMaps')}
          onPress={() => openInMapsApp(point, participant.displayName)}
          className="grow"
        />
        {sos ? (
          <Button
            size="small"
            variant="danger"
            label={t('sos:show')}
            onPress={() => openSosSheet(sos.id)}
            className="grow"
          />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t('member.stopFollowing')}
            onPress={onStopFollowing}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
