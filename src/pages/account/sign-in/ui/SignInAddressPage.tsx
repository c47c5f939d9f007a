import type { ReactNode } from 'react';

import { AddressScreen } from '@/features/verify-identity';
import type { PageProps } from '@/shared/navigation';

export function SignInAddressPage({ navigation, route }: PageProps<'SignInAddress'>): ReactNode {
  return (
    <AddressScreen
      channel={route.params.channel}
      onCodeSent={(recipient) => navigation.navigate('VerifyCode', recipient)}
    />
  );
}
