import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorToken } from '@/shared/config';
import { formatTime } from '@/shared/lib/dates';
import { Icon, Text } from '@/shared/ui';

import type { MessageRow } from '../../model/message-rows';

const DELIVERY_MARKS = {
  sent: { icon: Check, labelKey: 'message.sent' },
  pending: { icon: Clock, labelKey: 'message.pending' },
  failed: { icon: CircleAlert, labelKey: 'message.notSent' },
  rejected: { icon: CircleAlert, labelKey: 'message.notSent' },
} as const;

/** The time of a message, and the delivery mark of the user's own message or change. */
export function MessageStatus({ row, color }: { row: MessageRow; color: ColorToken }): ReactNode {
  const { t } = useTranslation('chat');
  const { sentAt, editedAt, deletedAt, state } = row.message;
  const { icon, labelKey } =
    DELIVERY_MARKS[row.entry?.status ?? (row.hasUnsentChanges ? 'pending' : 'sent')];
  const hasMark = row.hasUnsentChanges || (row.isOwn && !deletedAt && state !== 'cancelled');
  const time = formatTime(sentAt);

  return (
    <View className="ml-auto flex-row items-center gap-1 pb-px">
      <Text variant="micro" weight="regular" color={color} isTabular>
        {editedAt && !deletedAt ? t('message.edited', { time }) : time}
      </Text>
      {hasMark && <Icon icon={icon} size={12} color={color} label={t(labelKey)} />}
    </View>
  );
}
