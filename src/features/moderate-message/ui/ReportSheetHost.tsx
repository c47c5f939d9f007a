import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportReason, useReportMessage } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, Button, Icon, ListRow, Sheet, showToast, Text } from '@/shared/ui';

import { closeReportSheet, useReportStore } from '../model/report-store';

function ReportForm({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('account');
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const { mutate, isPending, error } = useReportMessage({
    mutation: {
      onSuccess() {
        closeReportSheet();
        showToast(t('report.sent'), { tone: 'success' });
      },
    },
  });

  return (
    <>
      <Text color="foreground-muted">{t('report.introduction')}</Text>
      <View role="radiogroup">
        {Object.values(ReportReason).map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={t(`report.reasons.${reason}`)}
            trailing={
              reason === selectedReason ? (
                <Icon icon={CircleCheck} size={24} color="primary" />
              ) : (
                <Icon icon={Circle} size={24} color="foreground-subtle" />
              )
            }
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('report.submit')}
        isDisabled={!selectedReason}
        isLoading={isPending}
        onPress={() =>
          selectedReason && mutate({ id: messageId, data: { reason: selectedReason } })
        }
      />
    </>
  );
}

export function ReportSheetHost(): ReactNode {
  const { t } = useTranslation('account');
  const messageId = useReportStore((state) => state.messageId);
  if (!messageId) return null;

  return (
    <Sheet isOpen onClose={closeReportSheet} title={t('report.action')}>
      <ReportForm messageId={messageId} />
    </Sheet>
  );
}
