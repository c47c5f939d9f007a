import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageProps } from '@/shared/navigation';
import { Header, showToast } from '@/shared/ui';

import { ProfileFormLoader } from './ProfileFormLoader';

export function EditProfilePage({ navigation }: PageProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);

  function handleSaved(): void {
    navigation.goBack();
    showToast(t('profile.saved'), { tone: 'success' });
  }

  return (
    <ProfileFormLoader
      header={<Header variant="close" title={t('profile.edit')} />}
      submitLabel={t('common:actions.save')}
      onSaved={handleSaved}
    />
  );
}
