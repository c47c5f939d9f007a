import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui';

import { openCall } from '../model/call-actions';
import { useCurrentCall } from '../model/use-current-call';

export function CallButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('call');
  const call = useCurrentCall(eventId).data?.call;

  return (
    <IconButton
      icon={call ? PhoneCall : Phone}
      color={call ? 'primary' : undefined}
      label={t(call ? 'title' : 'start')}
      onPress={() => void openCall(eventId)}
    />
  );
}
