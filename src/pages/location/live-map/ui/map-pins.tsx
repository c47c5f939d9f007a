import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/config';
import { Avatar, getMemberColor, Icon, useThemeColors, type IconComponent } from '@/shared/ui';

import type { MapMember } from '../model/map-members';
import { StatusBadge } from './MemberAvatar';

export function MemberPin({ member }: { member: MapMember }): ReactNode {
  const colors = useThemeColors();
  const { participant, sos, isOwn } = member;
  const haloColor = sos ? colors.danger : getMemberColor(participant.joinIndex);

  return (
    <View className="h-[58px] w-[58px] items-center justify-center">
      {(isOwn || sos) && (
        <View
          className="absolute inset-0 rounded-full opacity-25"
          style={{ backgroundColor: haloColor }}
        />
      )}
      <View
        className={`rounded-full p-[3px] ${sos ? 'bg-danger' : 'bg-on-media'}`}
        style={SHADOWS.control}
      >
        <Avatar {...participant} size={34} />
        <StatusBadge member={member} />
      </View>
    </View>
  );
}

export function PlacePin({ icon }: { icon: IconComponent }): ReactNode {
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-full border-2 border-on-media bg-primary"
      style={SHADOWS.control}
    >
      <Icon icon={icon} size={15} color="on-primary" />
    </View>
  );
}
