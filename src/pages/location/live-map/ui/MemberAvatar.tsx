import Moon from 'lucide-react-native/icons/moon';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Icon } from '@/shared/ui';

import type { MapMember } from '../model/map-members';

const BADGES = {
  sos: { icon: Siren, className: 'bg-danger', color: 'on-danger' },
  resting: { icon: Moon, className: 'bg-inverse', color: 'on-inverse' },
  noSignal: { icon: WifiOff, className: 'bg-warning', color: 'background' },
  moving: null,
  locating: null,
  notSharing: null,
} as const;

/** The badge at the corner of a member's avatar or pin. */
export function StatusBadge({ member: { sos, status, isOwn } }: { member: MapMember }): ReactNode {
  const badge = BADGES[sos ? 'sos' : status];
  if (!badge || (isOwn && !sos)) return null;
  return (
    <View
      className={`absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full border-2 border-background ${badge.className}`}
    >
      <Icon icon={badge.icon} size={10} strokeWidth={3} color={badge.color} />
    </View>
  );
}

export function MemberAvatar({ member }: { member: MapMember }): ReactNode {
  return (
    <View>
      <View className={member.point ? 'opacity-100' : 'opacity-40'}>
        <Avatar {...member.participant} />
      </View>
      <StatusBadge member={member} />
    </View>
  );
}
