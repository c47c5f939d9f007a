import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventType } from '@/shared/api';
import { MapSheetLayout } from '@/shared/map';
import { Header, IconButton } from '@/shared/ui';

import type { Itinerary } from '../lib/itinerary';
import { PlanDays } from './PlanDays';
import { PlanMap, type PlanMapFocus } from './PlanMap';

interface PlanMapLayoutProps {
  plan: Itinerary;
  type: EventType;
  /** Shown above the day chips. */
  heading: ReactNode;
  footer?: ReactNode;
}

export function PlanMapLayout({ plan, type, heading, footer }: PlanMapLayoutProps): ReactNode {
  const { t } = useTranslation('plan');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [focus, setFocus] = useState<PlanMapFocus>('plan');
  const dayIndex = Math.min(selectedIndex, plan.days.length - 1);

  function selectDay(index: number): void {
    setSelectedIndex(index);
    setFocus('day');
  }

  const overviewButton = focus !== 'plan' && (
    <IconButton
      variant="floating"
      icon={Maximize}
      label={t('showWholeRoute')}
      onPress={() => setFocus('plan')}
    />
  );

  return (
    <MapSheetLayout
      header={<Header variant="floating" actions={overviewButton} />}
      map={
        <PlanMap
          days={plan.days}
          dayIndex={dayIndex}
          focus={focus}
          onUserGesture={() => setFocus('user')}
        />
      }
      footer={footer}
    >
      {heading}
      <PlanDays plan={plan} type={type} dayIndex={dayIndex} onSelectDay={selectDay} />
    </MapSheetLayout>
  );
}
