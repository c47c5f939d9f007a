import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddGuestSheet } from '@/features/manage-guests';
import type { Event } from '@/shared/api';
import { Card, Divider, EmptyState, ListRow } from '@/shared/ui';

function SetupActions({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card padding="rows">
      <ListRow
        icon={UserPlus}
        title={t('guests.add')}
        subtitle={t('guests.addHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Divider />
      <ListRow
        icon={FileDown}
        title={t('import.title')}
        subtitle={t('import.introTitle')}
        onPress={() => navigation.navigate('ImportExpenses', { eventId })}
      />
      <AddGuestSheet eventId={eventId} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

export function EmptyLedger({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('expense');
  const { permissions } = event;
  const canSetUp =
    permissions.includes('manageParticipants') && permissions.includes('managePayments');

  return (
    <View className="grow">
      <EmptyState
        illustration="expenses"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
      {canSetUp && <SetupActions eventId={event.id} />}
    </View>
  );
}
