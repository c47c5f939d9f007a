import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { signOut } from '@/features/manage-session';
import { getSession, saveSession } from '@/shared/session';
import { Button, Text } from '@/shared/ui';

import { ProfileFormLoader } from './ProfileFormLoader';

/** The navigator replaces this page with Home when the session's status changes. */
async function markProfileComplete(): Promise<void> {
  const session = getSession();
  if (session) await saveSession({ ...session, isProfileComplete: true });
}

export function ProfileSetupPage(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <ProfileFormLoader
      introduction={
        <View className="gap-2 pb-2 pt-6">
          <Text role="heading" variant="display">
            {t('setup.title')}
          </Text>
          <Text color="foreground-muted">{t('setup.subtitle')}</Text>
        </View>
      }
      secondaryAction={
        <Button
          variant="text"
          size="small"
          label={t('setup.switchAccount')}
          onPress={() => void signOut()}
          className="mt-auto"
        />
      }
      submitLabel={t('setup.save')}
      onSaved={() => void markProfileComplete()}
    />
  );
}
