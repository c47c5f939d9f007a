import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import Mountain from 'lucide-react-native/icons/mountain';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

import type { SummaryFigure } from '../model/summary-figures';

const ICONS = {
  movingTime: Timer,
  ascent: Mountain,
  days: CalendarDays,
  photos: Images,
  spending: Wallet,
};

/** Two columns on the hero background. A figure that is too wide takes a whole row. */
export function FigureGrid({ figures }: { figures: SummaryFigure[] }): ReactNode {
  const { t } = useTranslation('history');

  return (
    <View className="flex-row flex-wrap gap-y-3 border-t border-on-hero/15 pt-3">
      {figures.map(({ name, value }) => (
        <View
          key={name}
          accessible
          className="min-w-[49%] max-w-full flex-row items-center gap-2.5 pr-2"
        >
          <Icon icon={ICONS[name]} color="on-hero-muted" />
          <View className="shrink">
            <Text variant="caption" color="on-hero-muted">
              {t(`summary.${name}`)}
            </Text>
            <Text variant="section" color="on-hero" isTabular>
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
