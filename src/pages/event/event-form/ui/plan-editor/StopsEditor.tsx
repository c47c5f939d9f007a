import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StopNumber } from '@/entities/plan';
import { PlaceField, PlaceSheet } from '@/features/pick-place';
import { requestSchemas, StopKind, type Place, type PlanStop } from '@/shared/api';
import { formatTimeOfDay } from '@/shared/lib/dates';
import { Button, Card, Chip, DateTimeField, IconButton, showToast } from '@/shared/ui';

import {
  appendStop,
  removeItem,
  replaceItem,
  swapStops,
  type EditableDay,
} from '../../model/plan-days';
import { ExpandableRow } from './ExpandableRow';

const MAX_STOP_COUNT = requestSchemas.createEventBodyPlanDaysItemStopsMax;

interface StopFieldsProps {
  stop: PlanStop;
  /** The first stop has the day's start time. */
  hasOwnTime: boolean;
  onChange(changes: Partial<PlanStop>): void;
}

function StopFields({ stop, hasOwnTime, onChange }: StopFieldsProps): ReactNode {
  const { t } = useTranslation('plan');
  return (
    <>
      <PlaceField isExact label={t('editor.place')} value={stop} onChange={onChange} />
      <View
        role="radiogroup"
        aria-label={t('editor.stopKind')}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {Object.values(StopKind).map((kind) => (
          <Chip
            key={kind}
            label={t(`stopKinds.${kind}`)}
            isSelected={kind === stop.kind}
            onPress={() => onChange({ kind })}
          />
        ))}
      </View>
      {hasOwnTime && (
        <DateTimeField
          mode="time"
          label={t('editor.arrival')}
          value={stop.time}
          onChange={(time) => onChange({ time })}
        />
      )}
    </>
  );
}

interface StopsEditorProps {
  day: EditableDay;
  near: Place | null;
  getStopNumber(stop: PlanStop): number;
  onChange(stops: PlanStop[]): void;
}

export function StopsEditor({
  day: { stops, startTime },
  near,
  getStopNumber,
  onChange,
}: StopsEditorProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  function startAdding(): void {
    if (stops.length < MAX_STOP_COUNT) setIsAdding(true);
    else showToast(t('editor.stopLimit', { count: MAX_STOP_COUNT }));
  }

  function moveStop(fromIndex: number, toIndex: number): void {
    onChange(swapStops(stops, fromIndex, toIndex));
    setExpandedIndex(toIndex);
  }

  function removeStop(stopIndex: number): void {
    onChange(removeItem(stops, stopIndex));
    setExpandedIndex(null);
  }

  function renderStop(stop: PlanStop, index: number): ReactNode {
    const time = index === 0 ? startTime : stop.time;
    return (
      <ExpandableRow
        key={index}
        leading={<StopNumber number={getStopNumber(stop)} />}
        title={stop.label}
        subtitle={[t(`stopKinds.${stop.kind}`), time && formatTimeOfDay(time)]
          .filter(Boolean)
          .join(' · ')}
        isExpanded={index === expandedIndex}
        onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
      >
        <StopFields
          stop={stop}
          hasOwnTime={index > 0}
          onChange={(changes) => onChange(replaceItem(stops, index, changes))}
        />
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="surface"
            icon={ArrowUp}
            label={t('editor.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveStop(index, index - 1)}
          />
          <IconButton
            variant="surface"
            icon={ArrowDown}
            label={t('editor.moveDown')}
            isDisabled={index === stops.length - 1}
            onPress={() => moveStop(index, index + 1)}
          />
          <Button
            size="small"
            variant="dangerText"
            label={t('common:actions.remove')}
            aria-label={t('editor.remove', { label: stop.label })}
            onPress={() => removeStop(index)}
            className="ml-auto"
          />
        </View>
      </ExpandableRow>
    );
  }

  return (
    <Card padding="rows">
      {stops.map(renderStop)}
      <Button variant="text" icon={MapPinPlus} label={t('editor.addStop')} onPress={startAdding} />
      <PlaceSheet
        isExact
        isOpen={isAdding}
        title={t('editor.addStop')}
        near={stops.at(-1) ?? near}
        onClose={() => setIsAdding(false)}
        onChange={(place) => onChange(appendStop(stops, place))}
      />
    </Card>
  );
}
