import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAge } from '@/shared/lib/dates';
import { Avatar, Header, ListRow, Screen, SegmentedControl } from '@/shared/ui';

import { useReportQueue, useVerificationQueue } from '../model/queues';
import { QueueList, type QueueName } from './QueueList';
import { ReportCard } from './ReportCard';

const QUEUE_NAMES: QueueName[] = ['verifications', 'reports'];

function VerificationQueue(): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const query = useVerificationQueue();

  return (
    <QueueList
      name="verifications"
      query={query}
      renderItem={({ id, legalName, displayName, avatarUrl, createdAt }) => (
        <ListRow
          leading={<Avatar displayName={displayName} avatarUrl={avatarUrl} />}
          title={legalName}
          subtitle={t('verifications.submitted', { name: displayName, age: formatAge(createdAt) })}
          onPress={() => navigation.navigate('VerificationReview', { requestId: id })}
        />
      )}
    />
  );
}

function ReportQueue(): ReactNode {
  const query = useReportQueue();
  return (
    <QueueList
      name="reports"
      query={query}
      renderItem={(report) => <ReportCard report={report} />}
    />
  );
}

export function StaffReviewPage(): ReactNode {
  const { t } = useTranslation('staff');
  const [queueName, setQueueName] = useState<QueueName>('verifications');

  return (
    <Screen header={<Header title={t('title')} />}>
      <View className="px-4 pb-3 pt-1">
        <SegmentedControl<QueueName>
          label={t('queueLabel')}
          options={QUEUE_NAMES.map((name) => ({ value: name, label: t(`queues.${name}`) }))}
          value={queueName}
          onChange={setQueueName}
        />
      </View>
      {queueName === 'verifications' ? <VerificationQueue /> : <ReportQueue />}
    </Screen>
  );
}
