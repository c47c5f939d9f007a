import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutboxStatus } from '@/shared/outbox';
import { Icon, Text } from '@/shared/ui';

const MARKS_BY_STATUS = {
  pending: { icon: Clock, color: 'foreground-muted' },
  failed: { icon: RotateCw, color: 'warning' },
  rejected: { icon: CircleAlert, color: 'danger' },
} as const;

export function UnsentMark({ status }: { status: OutboxStatus }): ReactNode {
  const { t } = useTranslation('expense');
  const { icon, color } = MARKS_BY_STATUS[status];

  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={12} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {t(`unsent.${status}`)}
      </Text>
    </View>
  );
}
