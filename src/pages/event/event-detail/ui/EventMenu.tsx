import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/shared/api';
import { ActionSheet, IconButton } from '@/shared/ui';

export function EventMenu({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id: eventId, permissions } = event;

  return (
    <>
      <IconButton
        variant="floating"
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={event.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          permissions.includes('editEvent') && {
            label: t('detail.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EventForm', { eventId }),
          },
          {
            label: permissions.includes('manageParticipants')
              ? t('participants.manageTitle')
              : t('participants.title'),
            icon: Users,
            onPress: () => navigation.navigate('Participants', { eventId }),
          },
        ]}
      />
    </>
  );
}
