import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddGuestSheet } from '@/features/manage-guests';
import type { Event } from '@/shared/api';
import { ActionSheet, IconButton } from '@/shared/ui';

import { shareExport } from '../model/share-export';

export function ExpensesMenu({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'addGuest'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const eventId = event.id;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('common:actions.more')}
        onClose={closeSheet}
        actions={[
          {
            icon: HandCoins,
            label: t('settleUp.menuLabel'),
            onPress: () => navigation.navigate('SettleUp', { eventId }),
          },
          {
            icon: ChartPie,
            label: t('spending.title'),
            onPress: () => navigation.navigate('Spending', { eventId }),
          },
          {
            icon: Repeat,
            label: t('repeat.listTitle'),
            onPress: () => navigation.navigate('Recurrences', { eventId }),
          },
          event.permissions.includes('manageParticipants') && {
            icon: UserPlus,
            label: t('guests.add'),
            description: t('guests.addHint'),
            onPress: () => setOpenSheet('addGuest'),
          },
          event.permissions.includes('managePayments') && {
            icon: FileDown,
            label: t('import.title'),
            onPress: () => navigation.navigate('ImportExpenses', { eventId }),
          },
          { icon: Share, label: t('export.title'), onPress: () => void shareExport(event) },
        ]}
      />
      <AddGuestSheet eventId={eventId} isOpen={openSheet === 'addGuest'} onClose={closeSheet} />
    </>
  );
}
