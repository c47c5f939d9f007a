import type { ReactNode } from 'react';

import { AddressScreen } from '@/features/verify-identity';
import type { PageProps } from '@/shared/navigation';

export function AddAddressPage({ navigation, route }: PageProps<'AddAddress'>): ReactNode {
  return (
    <AddressScreen
      channel={route.params.channel}
      onCodeSent={(recipient) => navigation.navigate('ConfirmAddress', recipient)}
    />
  );
}
