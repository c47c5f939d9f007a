import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Crown from 'lucide-react-native/icons/crown';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shareClaimLink } from '@/features/manage-guests';
import type { Event, Participant } from '@/shared/api';
import { ActionSheet, Sheet, type IconComponent } from '@/shared/ui';

import { listAvailableActions, type ActionName } from '../model/available-actions';
import { invalidateParticipants, runParticipantRequest } from '../model/participant-requests';
import { PaymentForm, RefundForm } from './fee-forms';

const ICONS: Record<ActionName, IconComponent> = {
  recordPayment: Banknote,
  changePayment: Banknote,
  completeRefund: BadgeCheck,
  changeRefund: Pencil,
  withdrawRefund: Undo2,
  shareClaimLink: Link,
  promote: ShieldPlus,
  demote: ShieldMinus,
  transferOwnership: Crown,
  readmit: UserCheck,
  refund: RotateCcw,
  remove: UserMinus,
};

interface ParticipantSheetsProps {
  event: Event;
  participant: Participant;
  isMenuOpen: boolean;
  onMenuClose(): void;
}

/** The menu of one participant, and the forms that it opens. */
export function ParticipantSheets({
  event,
  participant,
  isMenuOpen,
  onMenuClose,
}: ParticipantSheetsProps): ReactNode {
  const { t } = useTranslation('event', { keyPrefix: 'participants.actions' });
  const [openForm, setOpenForm] = useState<'payment' | 'refund'>();
  const closeForm = (): void => setOpenForm(undefined);

  function runAction(name: ActionName): void {
    if (name === 'recordPayment' || name === 'changePayment') setOpenForm('payment');
    else if (name === 'refund' || name === 'changeRefund') setOpenForm('refund');
    else if (name === 'shareClaimLink') void shareClaimLink(event.id, participant);
    else void runParticipantRequest(name, event, participant);
  }

  function handleSaved(): void {
    closeForm();
    void invalidateParticipants(event.id);
  }

  return (
    <>
      <ActionSheet
        title={participant.displayName}
        isOpen={isMenuOpen}
        onClose={onMenuClose}
        actions={listAvailableActions(event, participant).map((name) => ({
          label: t(`${name}.label`),
          icon: ICONS[name],
          isDestructive: name === 'remove' || name === 'refund',
          onPress: () => runAction(name),
        }))}
      />
      <Sheet title={t('recordPayment.label')} isOpen={openForm === 'payment'} onClose={closeForm}>
        <PaymentForm event={event} participant={participant} onSaved={handleSaved} />
      </Sheet>
      <Sheet title={t('refund.label')} isOpen={openForm === 'refund'} onClose={closeForm}>
        <RefundForm event={event} participant={participant} onSaved={handleSaved} />
      </Sheet>
    </>
  );
}
