import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/shared/api';
import { Avatar, Badge, Button, Card, Cover, Text } from '@/shared/ui';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Card padding="none">
      <Cover type="trek" seed={user.id} className="h-40" />
      <View className="gap-2 px-4 pb-4">
        <View className="-mt-10 flex-row flex-wrap items-end justify-between gap-x-3">
          <View className="-ml-1 rounded-full bg-card p-1">
            <Avatar displayName={user.displayName} avatarUrl={user.avatarUrl} size={84} />
          </View>
          <Button
            size="small"
            variant="secondary"
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
        <Text role="heading" variant="title">
          {user.displayName}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {user.homeCity ? <Badge icon={MapPin} label={user.homeCity} /> : null}
          {user.verification === 'verified' && (
            <Badge tone="primary" icon={BadgeCheck} label={t('profile.verified')} />
          )}
          {user.isStaff && <Badge tone="primary" icon={Shield} label={t('profile.staff')} />}
        </View>
      </View>
    </Card>
  );
}
