import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptImage } from '@/entities/expense';
import { ZoomableView } from '@/entities/media';
import type { PageProps } from '@/shared/navigation';
import { EmptyState, Header, Screen } from '@/shared/ui';

export function ReceiptViewerPage({ route }: PageProps<'ReceiptViewer'>): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen
      header={<Header variant="close" title={t('receipt.title')} />}
      contentClassName="overflow-hidden bg-surface"
    >
      {hasFailed ? (
        <EmptyState
          illustration="error"
          title={t('common:states.errorTitle')}
          message={t('receipt.unavailable')}
          action={{ label: t('common:actions.retry'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <ZoomableView>
          <ReceiptImage
            {...route.params}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
          />
        </ZoomableView>
      )}
    </Screen>
  );
}
