import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EventCover } from '@/entities/event';
import type { EventType } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import { Field, Text, Touchable, useIsLargeText } from '@/shared/ui';

import type { EventFormValues } from '../model/form-schema';

const EVENT_TYPES: EventType[] = ['roadTrip', 'trek', 'workshop', 'family', 'other'];
const MAX_COVER_SIZE = 60;
/** The selection ring and the gap to the next option. */
const COVER_CLEARANCE = 14;

/** `eventId` selects the palette, so each thumbnail is the cover that the event would get. */
export function TypePicker({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('event');
  const { field } = useController<EventFormValues, 'type'>({ name: 'type' });
  const isLargeText = useIsLargeText();
  const optionWidth = (useWindowDimensions().width - 2 * SCREEN_MARGIN) / EVENT_TYPES.length;
  const coverSize = Math.min(MAX_COVER_SIZE, Math.floor(optionWidth - COVER_CLEARANCE));

  function renderOption(type: EventType): ReactNode {
    const isSelected = type === field.value;
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(type)}
        className={`items-center gap-1 ${isLargeText ? 'w-1/2' : ''}`}
      >
        <View
          className={`rounded-card border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
        >
          <EventCover
            event={{ id: eventId, type }}
            className="rounded-control"
            style={{ width: coverSize, height: coverSize }}
          />
        </View>
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'foreground-muted'}
        >
          {t(`types.${type}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={t('form.type')}>
      <View
        role="radiogroup"
        aria-label={t('form.type')}
        className="flex-row flex-wrap justify-between gap-y-2"
      >
        {EVENT_TYPES.map(renderOption)}
      </View>
    </Field>
  );
}
