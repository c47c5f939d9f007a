import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontScaleLimit, Header, OfflineBanner, Screen } from '@/shared/ui';

import { useReportQueue, useVerificationQueue, type QueueName } from '../model/queues';
import { QueueList } from './QueueList';
import { QueueTab } from './QueueTab';
import { ReportCard } from './ReportCard';
import { RequestCard } from './RequestCard';

const QUEUE_NAMES: QueueName[] = ['verifications', 'reports'];

export function StaffReviewPage(): ReactNode {
  const { t } = useTranslation(['staff', 'event']);
  const [selectedName, setSelectedName] = useState<QueueName>('verifications');
  const queries = { verifications: useVerificationQueue(), reports: useReportQueue() };

  return (
    <Screen header={<Header title={t('title')} />}>
      <OfflineBanner message={t('event:offlineMessage')} className="mx-4 mb-2" />
      <View
        role="radiogroup"
        aria-label={t('queueLabel')}
        className="flex-row gap-2.5 px-4 pb-2 pt-1"
      >
        <FontScaleLimit>
          {QUEUE_NAMES.map((name) => (
            <QueueTab
              key={name}
              name={name}
              query={queries[name]}
              isSelected={name === selectedName}
              onPress={() => setSelectedName(name)}
            />
          ))}
        </FontScaleLimit>
      </View>
      {selectedName === 'verifications' && (
        <QueueList
          name="verifications"
          query={queries.verifications}
          renderItem={(request, index) => <RequestCard request={request} index={index} />}
        />
      )}
      {selectedName === 'reports' && (
        <QueueList
          name="reports"
          query={queries.reports}
          renderItem={(report) => <ReportCard report={report} />}
        />
      )}
    </Screen>
  );
}
