import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe, type Event } from '@/shared/api';
import { Banner } from '@/shared/ui';

/** Names the next step towards publishing `event`. */
export function DraftNotice({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const verification = useGetMe().data?.verification;

  if (!event.isPaid || !verification || verification === 'verified') {
    return <Banner tone="primary" message={t('detail.draftNotice')} />;
  }
  if (verification === 'pending') {
    return <Banner tone="warning" icon={Clock} message={t('verification.draftNotices.pending')} />;
  }
  return (
    <Banner
      tone="warning"
      icon={ShieldCheck}
      message={t(`verification.draftNotices.${verification}`)}
      action={{
        label: t('verification.verify'),
        onPress: () => navigation.navigate('Verification'),
      }}
    />
  );
}
