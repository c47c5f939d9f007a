import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError, CodeRecipient, CodeSubmission } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { triggerHaptic } from '@/shared/lib/haptics';
import { BottomBar, Button, Header, Screen, showToast, Text } from '@/shared/ui';

import { formatAddress } from '../model/address-input';
import { CODE_LENGTH, parseCodeInput } from '../model/code-input';
import { CodeInput } from './CodeInput';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

const CHANNEL_ICONS = { email: MailOpen, phone: MessageSquareText };

interface CodeScreenProps {
  recipient: CodeRecipient;
  /** Called when the last digit is entered. The screen shows a rejection. */
  onSubmit(submission: CodeSubmission): Promise<void>;
}

/** Takes the one-time code that was sent to `recipient`. */
export function CodeScreen({ recipient, onSubmit }: CodeScreenProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const [code, setCode] = useState('');
  const {
    mutate: submitCode,
    reset: clearError,
    error,
    isPending,
  } = useMutation<void, ApiError, string>({
    mutationFn: (code) => onSubmit({ ...recipient, code }),
    onError(error) {
      triggerHaptic('error');
      if (error.code === 'invalid_code') setCode('');
    },
  });
  const isInvalid = error?.code === 'invalid_code';

  function changeCode(newCode: string): void {
    if (isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else clearError();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = parseCodeInput(await getDevice().clipboard.readText(), '');
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else showToast(t('code.clipboardEmpty'));
  }

  return (
    <Screen
      isScrollable
      header={<Header />}
      footer={
        <BottomBar>
          <Button
            label={t('common:actions.continue')}
            isLoading={isPending}
            isDisabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        </BottomBar>
      }
    >
      <StepHeading
        icon={CHANNEL_ICONS[recipient.channel]}
        title={t(`code.title.${recipient.channel}`)}
      >
        <Text color="foreground-muted">{t('code.sentTo')}</Text>
        <Text weight="semibold">{formatAddress(recipient)}</Text>
      </StepHeading>
      {!isInvalid && <RequestErrorBanner error={error} onRetry={() => submitCode(code)} />}
      <View className="gap-2.5">
        <CodeInput code={code} onChange={changeCode} isInvalid={isInvalid} />
        <View>
          {isInvalid && (
            <Text role="alert" aria-live="polite" weight="semibold" color="danger">
              {t('errors.invalid_code')}
            </Text>
          )}
          <Text variant="label" color="foreground-muted">
            {t(isInvalid ? 'code.invalidHint' : 'code.hint')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Button
          size="small"
          variant="secondary"
          icon={ClipboardPaste}
          label={t('code.paste')}
          onPress={() => void pasteCode()}
        />
        <ResendButton recipient={recipient} onResent={() => changeCode('')} />
      </View>
    </Screen>
  );
}
