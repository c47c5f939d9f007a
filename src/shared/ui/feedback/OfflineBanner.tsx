import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { FontScaleLimit } from '../theme/font-scale';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Replaces "Changes will send later" on a screen whose writes do not go through the outbox. */
  message?: string;
  /** Layout only, such as `mx-4 mb-2` above a list. */
  className?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <FontScaleLimit>
      <Banner
        tone="warning"
        icon={CloudOff}
        message={message ?? t('states.offlineBanner')}
        className={className}
      />
    </FontScaleLimit>
  );
}
