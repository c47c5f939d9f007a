import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Icon, Sheet, Text, type IconComponent } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';

interface PeopleSheetProps {
  title: string;
  groups: { label: string; icon?: IconComponent; userIds: string[] }[];
  onClose(): void;
}

/** Names the people behind each option of a poll, or behind each reaction. */
export function PeopleSheet({ title, groups, onClose }: PeopleSheetProps): ReactNode {
  const getPerson = usePersonLookup();

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {groups.map(({ label, icon, userIds }, index) => (
        <View key={index} className="gap-2.5 rounded-card border border-border p-3">
          <View className="flex-row items-center gap-2">
            {icon && <Icon icon={icon} color="primary" />}
            <Text role="heading" weight="semibold" className="flex-1">
              {label}
            </Text>
            <Badge
              label={String(userIds.length)}
              tone={userIds.length > 0 ? 'primary' : 'neutral'}
            />
          </View>
          {userIds.map((userId) => (
            <View key={userId} className="flex-row items-center gap-2.5">
              <Avatar {...getPerson(userId)} size={28} />
              <Text className="flex-1">{getPerson(userId).displayName}</Text>
            </View>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
