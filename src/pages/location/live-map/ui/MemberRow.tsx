import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMemberStatus, formatOffset } from '@/entities/location';
import { LOW_BATTERY_LEVEL } from '@/features/share-location';
import type { MapPoint } from '@/shared/device';
import { Icon, ListRow, Text } from '@/shared/ui';

import type { MapMember } from '../model/map-members';
import { MemberAvatar } from './MemberAvatar';

const FULL_BATTERY_LEVEL = 0.75;

interface MemberRowProps {
  member: MapMember;
  ownPoint: MapPoint | null;
  nowMs: number;
  onPress(): void;
}

function BatteryLevel({ level }: { level: number }): ReactNode {
  const { t } = useTranslation('location');
  const isLow = level < LOW_BATTERY_LEVEL;
  const color = isLow ? 'warning' : 'foreground-muted';
  const chargedIcon = level < FULL_BATTERY_LEVEL ? BatteryMedium : BatteryFull;
  const percent = Math.round(level * 100);

  return (
    <View
      accessible
      role="img"
      aria-label={t('member.battery', { percent })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={isLow ? BatteryLow : chargedIcon} size={16} color={color} />
      <Text variant="label" color={color} isTabular>{`${percent}%`}</Text>
    </View>
  );
}

export function MemberRow({ member, ownPoint, nowMs, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation('location');
  const { participant, location, point, sos } = member;
  const batteryLevel = location?.position?.batteryLevel ?? null;
  const offset = ownPoint && point ? [formatOffset(ownPoint, point)] : [];

  return (
    <ListRow
      title={participant.displayName}
      subtitle={
        sos
          ? [t('status.needsHelp'), ...offset].join(' · ')
          : describeMemberStatus(location, ownPoint, nowMs)
      }
      leading={<MemberAvatar member={member} />}
      detail={batteryLevel !== null && <BatteryLevel level={batteryLevel} />}
      hasChevron={false}
      onPress={point ? onPress : undefined}
    />
  );
}
