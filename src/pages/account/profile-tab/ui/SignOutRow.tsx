import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/features/manage-session';
import { useOutboxEntryCount } from '@/shared/outbox';
import { confirmAction, ListRow } from '@/shared/ui';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const unsentCount = useOutboxEntryCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentEntries = unsentCount > 0;
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: hasUnsentEntries
        ? t('signOut.unsentWarning', { count: unsentCount })
        : t('signOut.message'),
      confirmLabel: t(hasUnsentEntries ? 'signOut.confirmUnsent' : 'signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      isDestructive: hasUnsentEntries,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('signOut.action')}
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}
