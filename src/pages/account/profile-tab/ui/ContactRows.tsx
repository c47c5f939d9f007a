import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAddress } from '@/features/verify-address';
import type { User } from '@/shared/api';
import { ListRow } from '@/shared/ui';

export function ContactRows({ user: { email, phone } }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const subtitle = t('profile.contactPrivacy');

  return (
    <>
      {phone ? (
        <ListRow
          icon={Smartphone}
          title={formatAddress({ channel: 'phone', address: phone })}
          subtitle={subtitle}
        />
      ) : null}
      {email ? <ListRow icon={Mail} title={email} subtitle={subtitle} /> : null}
    </>
  );
}
