import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance, formatDuration } from '@/shared/lib/measurements';
import { Avatar, Text, useIsLargeText } from '@/shared/ui';

import { formatAscent, type TrackedMember } from '../model/summary-figures';

/** It shows the user's own name and not "You", because other people see the picture. */
export function MemberSummaryRow({ member }: { member: TrackedMember }): ReactNode {
  const { t } = useTranslation('history');
  const { participant, distanceM, movingTimeS, ascentM } = member;
  const isLargeText = useIsLargeText();
  const details = [formatDuration(movingTimeS)];
  if (ascentM) details.push(t('summary.memberAscent', { ascent: formatAscent(ascentM) }));
  const distance = (
    <Text weight="semibold" isTabular>
      {formatDistance(distanceM)}
    </Text>
  );

  return (
    <View accessible className="flex-row items-center gap-3">
      <Avatar {...participant} size={32} />
      <View className="flex-1">
        <Text weight="semibold">{participant.displayName}</Text>
        <Text variant="caption" color="foreground-muted">
          {details.join(' · ')}
        </Text>
        {isLargeText && distance}
      </View>
      {!isLargeText && distance}
    </View>
  );
}
