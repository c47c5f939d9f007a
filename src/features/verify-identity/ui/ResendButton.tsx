import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode, type CodeRecipient } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { Button, showToast, Text } from '@/shared/ui';

import { useCountdown } from '../model/use-countdown';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  recipient: CodeRecipient;
  onResent(): void;
}

export function ResendButton({ recipient, onResent }: ResendButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const { mutate, isPending } = useRequestCode({
    mutation: {
      onSuccess() {
        restartCountdown();
        onResent();
        showToast(t('code.resent'), { tone: 'success' });
      },
      onError: showErrorToast,
    },
  });

  if (remainingS > 0) {
    return (
      <Text variant="label" color="foreground-muted" isTabular>
        {t('code.resendIn', { seconds: remainingS })}
      </Text>
    );
  }
  return (
    <Button
      size="small"
      variant="soft"
      icon={RotateCw}
      label={t('code.resend')}
      isLoading={isPending}
      onPress={() => mutate({ data: recipient })}
    />
  );
}
