import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useGpxExport } from '@/features/exchange-gpx';
import type { Event } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { BottomBar, Button, IconButton, showToast } from '@/shared/ui';

interface SummaryActionsProps {
  event: Event;
  cardRef: RefObject<View | null>;
}

async function sharePicture(viewRef: RefObject<View | null>): Promise<void> {
  const { captureView, sharing } = getDevice();
  await sharing.shareLocalFile(await captureView(viewRef), 'image/png');
}

export function SummaryActions({ event, cardRef }: SummaryActionsProps): ReactNode {
  const { t } = useTranslation('history');
  const { exportGpx, isExporting } = useGpxExport(event);
  const { mutate, isPending } = useMutation({
    mutationFn: sharePicture,
    onError: () => showToast(t('summary.shareFailed'), { tone: 'error' }),
  });

  return (
    <BottomBar className="flex-row">
      <IconButton
        variant="outline"
        icon={FileDown}
        label={t('gpx.export')}
        isDisabled={isExporting}
        onPress={exportGpx}
      />
      <Button
        icon={Share}
        label={t('summary.share')}
        isLoading={isPending}
        className="flex-1"
        onPress={() => mutate(cardRef)}
      />
    </BottomBar>
  );
}
