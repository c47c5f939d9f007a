import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { dayjs } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { Text, Touchable } from '@/shared/ui';

import { formatMonth } from '../model/spending-text';
import type { SpendingSummary } from '../model/summarize-spending';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

interface MonthChartProps {
  summary: SpendingSummary;
  /** Receives undefined when the selected month is pressed again. */
  onSelectMonth(month: string | undefined): void;
}

function Bar({ fraction, className }: { fraction: number; className: string }): ReactNode {
  const height = Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));

  return (
    <View className="mb-1.5 justify-end" style={{ height: MAX_BAR_HEIGHT }}>
      <Animated.View style={heightStyle}>
        <View className={`w-7 flex-1 rounded-md ${className}`} />
      </Animated.View>
    </View>
  );
}

/** One bar per month, for a hero card. It opens scrolled to the latest month. */
export function MonthChart({ summary, onSelectMonth }: MonthChartProps): ReactNode {
  const { t } = useTranslation('expense');
  const scrollViewRef = useRef<ScrollView>(null);
  const { months, currency } = summary;
  const maxAmountMinor = Math.max(...months.map((total) => total.amountMinor), 1);
  const years = months.map(({ month }) => dayjs.utc(month).year());
  const hasSeveralYears = new Set(years).size > 1;
  const unselectedClassName = summary.month ? 'bg-on-hero-muted/40' : 'bg-on-hero-muted';

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerClassName="grow px-2.5"
    >
      <View role="radiogroup" aria-label={t('spending.months')} className="grow flex-row">
        {months.map(({ month, amountMinor }, index) => {
          const isSelected = month === summary.month;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatMonth(month)}, ${formatMoney(amountMinor, currency)}`}
              onPress={() => onSelectMonth(isSelected ? undefined : month)}
              className="w-11 grow items-center"
            >
              <Bar
                fraction={amountMinor / maxAmountMinor}
                className={isSelected ? 'bg-on-hero' : unselectedClassName}
              />
              <Text variant="micro" color={isSelected ? 'on-hero' : 'on-hero-muted'}>
                {dayjs.utc(month).format('MMM')}
              </Text>
              {hasSeveralYears && years[index] !== years[index - 1] && (
                <Text variant="micro" weight="regular" color="on-hero-muted">
                  {years[index]}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
