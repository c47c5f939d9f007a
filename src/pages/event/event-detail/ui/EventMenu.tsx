import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserCog from 'lucide-react-native/icons/user-cog';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventPhase } from '@/entities/event';
import type { Event } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import { ActionSheet, IconButton } from '@/shared/ui';

import {
  requestCancellation,
  requestDeletion,
  requestEnd,
  requestLeave,
  shareCalendarFile,
} from '../model/event-actions';

export function EventMenu({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const navigation = useNavigation();
  const phase = getEventPhase(event, useNow());
  const [isOpen, setIsOpen] = useState(false);
  const { id: eventId, permissions } = event;
  const isInProgress = phase === 'live' || phase === 'ongoing';

  const actions = [
    permissions.includes('editEvent') &&
      phase !== 'cancelled' && {
        label: t('menu.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EventForm', { eventId }),
      },
    permissions.includes('manageParticipants') && {
      label: t('participants.manageTitle'),
      icon: UserCog,
      onPress: () => navigation.navigate('Participants', { eventId }),
    },
    { label: t('menu.calendar'), icon: CalendarPlus, onPress: () => void shareCalendarFile(event) },
    phase !== 'draft' && {
      label: t('menu.createGroup'),
      icon: UsersRound,
      onPress: () => navigation.navigate('GroupForm', { eventId }),
    },
    permissions.includes('editEvent') &&
      isInProgress && {
        label: t('menu.end.label'),
        icon: CalendarCheck,
        onPress: () => void requestEnd(event),
      },
    phase !== 'draft' && {
      label: t('menu.leave.label'),
      icon: LogOut,
      isDestructive: true,
      onPress: () => void requestLeave(event),
    },
    permissions.includes('cancelEvent') &&
      (isInProgress || phase === 'upcoming') && {
        label: t('menu.cancel.label'),
        icon: CalendarX,
        isDestructive: true,
        onPress: () => void requestCancellation(event),
      },
    permissions.includes('deleteEvent') && {
      label: t('menu.delete.label'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void requestDeletion(event),
    },
  ];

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
        actions={actions}
      />
    </>
  );
}
