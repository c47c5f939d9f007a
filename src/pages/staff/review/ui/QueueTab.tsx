import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/ui';

import type { QueueName, QueueQuery } from '../model/queues';

const ICONS = { verifications: ShieldCheck, reports: Flag };

interface QueueTabProps {
  name: QueueName;
  query: QueueQuery<unknown>;
  isSelected: boolean;
  onPress(): void;
}

/** Selects a queue, and shows its length. */
export function QueueTab({ name, query, isSelected, onPress }: QueueTabProps): ReactNode {
  const { t } = useTranslation('staff');
  const label = t(`queues.${name}`);
  const countText = query.data && `${query.data.length}${query.hasNextPage ? '+' : ''}`;
  const labelColor = isSelected ? 'on-hero-muted' : 'foreground-muted';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={countText ? t('queueCountLabel', { name: label, countText }) : label}
      onPress={() => onPress()}
      className={`flex-1 rounded-card px-4 py-3 ${isSelected ? 'bg-hero' : 'bg-surface'}`}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="display" color={isSelected ? 'on-hero' : 'foreground'} isTabular>
          {countText ?? '–'}
        </Text>
        <Icon icon={ICONS[name]} size={22} color={labelColor} />
      </View>
      <Text variant="label" weight="semibold" color={labelColor}>
        {label}
      </Text>
    </Touchable>
  );
}
