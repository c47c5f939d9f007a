import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields, useAddressForm } from '@/features/verify-identity';
import type { PageProps } from '@/shared/navigation';
import { BottomBar, Button, Header, Screen } from '@/shared/ui';

export function AddAddressPage({ navigation, route }: PageProps<'AddAddress'>): ReactNode {
  const { t } = useTranslation('account');
  const { channel } = route.params;
  const form = useAddressForm(channel, (recipient) =>
    navigation.navigate('ConfirmAddress', recipient),
  );

  return (
    <Screen
      isScrollable
      header={<Header title={t(`signInMethods.addressTitle.${channel}`)} />}
      footer={
        <BottomBar>
          <Button
            label={t('signInMethods.sendCode')}
            isLoading={form.isSending}
            onPress={form.submitForm}
          />
        </BottomBar>
      }
    >
      <AddressFields form={form} />
    </Screen>
  );
}
