import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicOff from 'lucide-react-native/icons/mic-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CallMember } from '@/shared/api';
import { SHADOWS, type ColorToken } from '@/shared/config';
import { useCurrentUserId } from '@/shared/session';
import { Avatar, Icon, Text, type IconComponent } from '@/shared/ui';

import type { MemberStatus } from '../model/member-status';

const STYLES_BY_STATUS: Record<
  MemberStatus,
  { color: ColorToken; icon?: IconComponent; isDimmed?: boolean }
> = {
  connected: { color: 'foreground-muted' },
  speaking: { color: 'primary', icon: AudioLines },
  muted: { color: 'foreground-muted', icon: MicOff },
  connecting: { color: 'foreground-muted', icon: Ellipsis, isDimmed: true },
  reconnecting: { color: 'warning', icon: RefreshCw, isDimmed: true },
  failed: { color: 'danger', icon: WifiOff, isDimmed: true },
};

interface MemberTileProps {
  member: CallMember;
  status: MemberStatus;
  isCompact: boolean;
}

export function MemberTile({ member, status, isCompact }: MemberTileProps): ReactNode {
  const { t } = useTranslation('call');
  const name = useCurrentUserId() === member.userId ? t('you') : member.displayName;
  const statusText = t(`status.${status}`);
  const { color, icon, isDimmed } = STYLES_BY_STATUS[status];
  const isSpeaking = status === 'speaking';

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${statusText}`}
      className={`grow items-center rounded-card border ${isCompact ? 'px-1 py-2' : 'px-2 py-4'} ${isSpeaking ? 'border-primary bg-primary-soft' : 'border-border bg-card'}`}
      style={SHADOWS.card}
    >
      <View
        className={`mb-1 rounded-full border-[3px] p-[3px] ${isSpeaking ? 'border-primary' : 'border-card'}`}
      >
        <View style={{ opacity: isDimmed ? 0.4 : 1 }}>
          <Avatar {...member} size={isCompact ? 48 : 76} />
        </View>
        {icon && (
          <View
            className="absolute -bottom-0.5 -right-0.5 rounded-full bg-raised p-1.5"
            style={SHADOWS.control}
          >
            <Icon icon={icon} size={isCompact ? 12 : 16} color={color} strokeWidth={2.4} />
          </View>
        )}
      </View>
      <Text
        variant={isCompact ? 'label' : 'control'}
        weight="semibold"
        numberOfLines={1}
        className="max-w-full"
      >
        {name}
      </Text>
      <Text variant={isCompact ? 'caption' : 'label'} color={color} className="text-center">
        {statusText}
      </Text>
    </View>
  );
}
