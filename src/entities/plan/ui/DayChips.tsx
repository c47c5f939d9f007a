import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own ScrollView does not receive drags inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN } from '@/shared/config';
import { dayjs, formatWeekdayDate } from '@/shared/lib/dates';
import { Chip } from '@/shared/ui';

/** The chips that stay visible before the selected one. */
const LEADING_CHIP_COUNT = 2;

interface DayChipsProps {
  dates: string[];
  selectedIndex: number;
  onSelect(dayIndex: number): void;
}

export function DayChips({ dates, selectedIndex, onSelect }: DayChipsProps): ReactNode {
  const { t } = useTranslation('plan');
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const isOneMonth = dates.every((date) => dayjs.utc(date).isSame(dayjs.utc(dates[0]), 'month'));
  const scrollX = (Math.max(0, selectedIndex - LEADING_CHIP_COUNT) * contentWidth) / dates.length;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setContentWidth(width)}
      style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
    >
      <View role="radiogroup" aria-label={t('days')} className="flex-row gap-2 px-4">
        {dates.map((date, dayIndex) => (
          <Chip
            key={date}
            label={dayjs.utc(date).format(isOneMonth ? 'ddd D' : 'ddd D MMM')}
            aria-label={t('dayLabel', { number: dayIndex + 1, date: formatWeekdayDate(date) })}
            isSelected={dayIndex === selectedIndex}
            onPress={() => onSelect(dayIndex)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
