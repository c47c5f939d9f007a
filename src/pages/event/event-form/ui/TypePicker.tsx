import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EventCover } from '@/entities/event';
import type { EventType } from '@/shared/api';
import { Field, Text, Touchable } from '@/shared/ui';

import type { EventFormValues } from '../model/form-schema';

const EVENT_TYPES: EventType[] = ['roadTrip', 'trek', 'workshop', 'family', 'other'];

/** `eventId` selects the palette, so each thumbnail is the cover that the event would get. */
export function TypePicker({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('event');
  const { field } = useController<EventFormValues, 'type'>({ name: 'type' });

  function renderOption(type: EventType): ReactNode {
    const isSelected = type === field.value;
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(type)}
        className="items-center gap-1"
      >
        <View
          className={`rounded-card border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
        >
          <EventCover event={{ id: eventId, type }} className="h-[60px] w-[60px] rounded-control" />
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="grow px-4"
      >
        <View
          role="radiogroup"
          aria-label={t('form.type')}
          className="grow flex-row justify-between gap-1"
        >
          {EVENT_TYPES.map(renderOption)}
        </View>
      </ScrollView>
    </Field>
  );
}
