import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/shared/api';
import { Card, ListRow, SectionHeader, Text } from '@/shared/ui';

import { ExportRow } from './ExportRow';
import { SignOutRow } from './SignOutRow';

function MenuSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="mt-1 gap-2.5">
      <SectionHeader title={title} />
      <Card padding="rows">{children}</Card>
    </View>
  );
}

/** `user` is undefined until it loads, and the menu works without it. */
export function ProfileMenu({ user }: { user: User | undefined }): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const version = Constants.expoConfig?.version;

  return (
    <>
      <MenuSection title={t('profile.sections.organising')}>
        {user?.isStaff && (
          <ListRow
            icon={Shield}
            title={t('profile.staffReview')}
            subtitle={t('profile.staffReviewHint')}
            onPress={() => navigate('StaffReview')}
          />
        )}
        <ListRow
          icon={Users}
          title={t('profile.groups')}
          subtitle={t('profile.groupsHint')}
          onPress={() => navigate('Groups')}
        />
        <ListRow
          icon={BadgeCheck}
          title={t('verification.title')}
          subtitle={user && t(`verification.statuses.${user.verification}`)}
          onPress={() => navigate('Verification')}
        />
      </MenuSection>
      <MenuSection title={t('profile.sections.account')}>
        <ListRow
          icon={KeyRound}
          title={t('signInMethods.title')}
          subtitle={user?.email ?? user?.phone ?? undefined}
          onPress={() => navigate('SignInMethods')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
      </MenuSection>
      <MenuSection title={t('profile.sections.privacy')}>
        <ListRow icon={Ban} title={t('blocks.title')} onPress={() => navigate('BlockedPeople')} />
        <ExportRow />
        <ListRow
          icon={Trash}
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuSection>
      <Card padding="rows">
        <ListRow
          icon={ScrollText}
          title={t('licences.title')}
          onPress={() => navigate('Licences')}
        />
        <SignOutRow />
      </Card>
      {version ? (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('profile.version', { version })}
        </Text>
      ) : null}
    </>
  );
}
