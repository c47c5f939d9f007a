import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Participant } from '@/shared/api';
import { Chip } from '@/shared/ui';

import type { FeeFilter } from '../model/filter-participants';

const FILTERS: FeeFilter[] = ['all', 'unpaid', 'refundPending'];

interface FeeFilterChipsProps {
  participantsByFilter: Record<FeeFilter, Participant[]>;
  value: FeeFilter;
  onChange(filter: FeeFilter): void;
}

/** Offers each filter that matches somebody. */
export function FeeFilterChips({
  participantsByFilter,
  value,
  onChange,
}: FeeFilterChipsProps): ReactNode {
  const { t } = useTranslation('event', { keyPrefix: 'participants' });

  return (
    <View role="radiogroup" aria-label={t('filterLabel')} className="flex-row flex-wrap gap-x-2">
      {FILTERS.filter((filter) => participantsByFilter[filter].length > 0).map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`, { count: participantsByFilter[filter].length })}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}
