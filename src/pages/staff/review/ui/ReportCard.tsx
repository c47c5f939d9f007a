import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getListOpenReportsQueryKey,
  invalidateQueries,
  useResolveReport,
  type MediaRef,
  type MessageReport,
} from '@/shared/api';
import { getDevice } from '@/shared/device';
import { formatAge } from '@/shared/lib/dates';
import { showErrorToast } from '@/shared/lib/run-request';
import { getMediaSource, isVideoMime } from '@/shared/media-files';
import { Badge, Button, Card, confirmAction, showToast, Text } from '@/shared/ui';

import { PrivateImage } from './PrivateImage';

function ReportedMedia({ media }: { media: MediaRef }): ReactNode {
  const { t } = useTranslation('staff');
  const { VideoPlayer } = getDevice();
  if (!isVideoMime(media.mime))
    return <PrivateImage mediaKey={media.key} label={t('reports.photo')} />;

  return (
    <View className="aspect-video overflow-hidden rounded-control bg-scrim">
      <VideoPlayer source={getMediaSource(media.key)} isPlaying={false} hasControls />
    </View>
  );
}

export function ReportCard({ report }: { report: MessageReport }): ReactNode {
  const { t } = useTranslation(['staff', 'account']);
  const { id, media, messageText } = report;
  const { mutate, isPending } = useResolveReport({
    mutation: {
      onSuccess: (_, { data }) =>
        showToast(t(`reports.resolved.${data.status}`), { tone: 'success' }),
      onError: showErrorToast,
      onSettled: () => void invalidateQueries(getListOpenReportsQueryKey()),
    },
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reports.removeTitle'),
      message: t('reports.removeMessage'),
      confirmLabel: t('reports.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ id, data: { status: 'messageRemoved' } });
  }

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone="warning" icon={Flag} label={t(`account:report.reasons.${report.reason}`)} />
        <Text variant="label" color="foreground-muted">
          {formatAge(report.createdAt)}
        </Text>
      </View>
      <View className="gap-1.5 rounded-control bg-surface p-3">
        <Text variant="label" weight="semibold">
          {report.senderName}
        </Text>
        {media && <ReportedMedia key={media.key} media={media} />}
        {messageText ? <Text>{messageText}</Text> : null}
        {!messageText && !media && <Text color="foreground-muted">{t('reports.noText')}</Text>}
      </View>
      <Text variant="label" color="foreground-muted">
        {t('reports.source', { name: report.reporterName, eventTitle: report.eventTitle })}
      </Text>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Button
          size="small"
          variant="secondary"
          label={t('reports.dismiss')}
          isDisabled={isPending}
          onPress={() => mutate({ id, data: { status: 'dismissed' } })}
          className="grow"
        />
        <Button
          size="small"
          variant="danger"
          label={t('reports.remove')}
          aria-label={t('reports.removeLabel', { name: report.senderName })}
          isDisabled={isPending}
          onPress={() => void confirmRemoval()}
          className="grow"
        />
      </View>
    </Card>
  );
}
