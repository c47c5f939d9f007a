import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MoveRight from 'lucide-react-native/icons/move-right';
import Ship from 'lucide-react-native/icons/ship';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanLeg, PlanStop } from '@/shared/api';
import { formatTimeOfDay } from '@/shared/lib/dates';
import { Card, Icon, ListRow, Text } from '@/shared/ui';

import { getStopTime, hasTimeConflict, type ItineraryDay } from '../lib/itinerary';
import { describeLeg } from '../lib/plan-text';
import { StopNumber } from './StopNumber';

const LEG_ICONS = { drive: Car, walk: Footprints, direct: MoveRight };

function LegRow({ leg, hasConflict }: { leg: PlanLeg; hasConflict: boolean }): ReactNode {
  const { t } = useTranslation('plan');
  const color = hasConflict ? 'warning' : 'foreground-muted';
  return (
    <View className="min-h-8 flex-row items-center gap-2 py-1 pl-5">
      <Icon icon={leg.hasFerry ? Ship : LEG_ICONS[leg.mode]} size={15} color={color} />
      <Text variant="label" color={color} className="shrink">
        {hasConflict ? t('leg.conflict', { leg: describeLeg(leg) }) : describeLeg(leg)}
      </Text>
    </View>
  );
}

function TimeTag({ time }: { time: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 rounded-lg border border-border-strong px-2 py-1">
      <Icon icon={Clock} size={13} />
      <Text variant="label" weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
        {formatTimeOfDay(time)}
      </Text>
    </View>
  );
}

interface StopListProps {
  day: ItineraryDay;
  getStopNumber(stop: PlanStop): number;
}

export function StopList({ day, getStopNumber }: StopListProps): ReactNode {
  const { t } = useTranslation('plan');

  function renderStop(stop: PlanStop, stopIndex: number): ReactNode {
    const time = getStopTime(day, stopIndex);
    const leg = day.legs[stopIndex];
    return (
      <Fragment key={stopIndex}>
        <Card padding="rows">
          <ListRow
            leading={<StopNumber number={getStopNumber(stop)} />}
            title={stop.label}
            subtitle={t(`stopKinds.${stop.kind}`)}
            detail={time ? <TimeTag time={time} /> : null}
          />
        </Card>
        {leg && <LegRow leg={leg} hasConflict={hasTimeConflict(day, stopIndex)} />}
      </Fragment>
    );
  }

  return <View>{day.stops.map(renderStop)}</View>;
}
