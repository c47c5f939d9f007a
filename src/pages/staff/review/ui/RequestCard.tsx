import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PendingVerification } from '@/shared/api';
import { dayjs, formatAge } from '@/shared/lib/dates';
import { useNow } from '@/shared/lib/use-now';
import { Avatar, Badge, Card, Divider, Icon, ListRow, Text, useIsLargeText } from '@/shared/ui';

const OVERDUE_AGE_DAYS = 2;

interface RequestCardProps {
  request: PendingVerification;
  /** Selects the avatar's colour. */
  index: number;
}

export function RequestCard({ request, index }: RequestCardProps): ReactNode {
  const { t } = useTranslation(['staff', 'account']);
  const navigation = useNavigation();
  const nowMs = useNow();
  const isLargeText = useIsLargeText();
  const isOverdue = dayjs(nowMs).diff(request.createdAt, 'day') >= OVERDUE_AGE_DAYS;

  return (
    <Card
      padding="rows"
      className="mb-3"
      onPress={() => navigation.navigate('VerificationReview', { requestId: request.id })}
    >
      <ListRow
        leading={!isLargeText && <Avatar {...request} joinIndex={index} />}
        title={request.legalName}
        subtitle={t('verifications.profileName', { name: request.displayName })}
        className="my-1"
      />
      <View className="mb-3 gap-0.5 rounded-control bg-surface px-3 py-2.5">
        <Text variant="caption" weight="semibold" color="foreground-muted">
          {t('account:verification.payoutNote')}
        </Text>
        <Text variant="label" numberOfLines={3}>
          {request.payoutNote}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2.5">
        <Badge
          icon={Clock}
          tone={isOverdue ? 'warning' : 'neutral'}
          label={formatAge(request.createdAt, nowMs)}
        />
        <View className="flex-row items-center gap-0.5">
          <Text variant="label" weight="semibold" color="primary">
            {t('review.title')}
          </Text>
          <Icon icon={ChevronRight} size={18} color="primary" />
        </View>
      </View>
    </Card>
  );
}
