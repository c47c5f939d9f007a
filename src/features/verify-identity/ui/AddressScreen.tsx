import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeChannel, CodeRecipient } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, BottomBar, Button, Header, Screen, Text } from '@/shared/ui';

import { useAddressForm } from '../model/use-address-form';
import { AddressField } from './AddressField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { StepHeading } from './StepHeading';

const CHANNEL_ICONS = { email: Mail, phone: Smartphone };

interface AddressScreenProps {
  channel: CodeChannel;
  onCodeSent(recipient: CodeRecipient): void;
}

/** Takes a phone number or an email address, and requests a one-time code for it. */
export function AddressScreen({ channel, onCodeSent }: AddressScreenProps): ReactNode {
  const { t } = useTranslation('account');
  const form = useAddressForm(channel, onCodeSent);
  const { requestError } = form;

  return (
    <Screen
      isScrollable
      header={<Header />}
      footer={
        <BottomBar>
          {requestError?.code === 'too_many_codes' ? (
            <Banner
              tone="warning"
              message={getErrorMessage(requestError)}
              action={{ label: t('address.enterCode'), onPress: form.skipRequest }}
            />
          ) : (
            <RequestErrorBanner error={requestError} onRetry={form.submitForm} />
          )}
          <Button
            label={t('address.sendCode')}
            isLoading={form.isSending}
            onPress={form.submitForm}
          />
        </BottomBar>
      }
    >
      <StepHeading icon={CHANNEL_ICONS[channel]} title={t(`address.${channel}.title`)}>
        <Text color="foreground-muted">{t(`address.${channel}.introduction`)}</Text>
      </StepHeading>
      <AddressField form={form} />
    </Screen>
  );
}
