import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getOriginLabel } from '@/entities/event';
import { PlaceField } from '@/features/pick-place';

import type { EventFormValues } from '../model/form-schema';
import { FormSection } from './FormSection';

export function PlaceFields({ isTimezoneChosen }: { isTimezoneChosen: boolean }): ReactNode {
  const { t } = useTranslation('event');
  const { control, setValue } = useFormContext<EventFormValues>();
  const type = useWatch({ control, name: 'type' });
  const origin = useController({ control, name: 'origin' });
  const meetup = useController({ control, name: 'meetup' });

  return (
    <FormSection title={t('form.where')}>
      <PlaceField
        label={getOriginLabel(type)}
        value={origin.field.value}
        error={origin.fieldState.error?.message}
        onChange={(place, timezone) => {
          origin.field.onChange(place);
          if (timezone && !isTimezoneChosen) setValue('timezone', timezone);
        }}
      />
      <PlaceField
        isExact
        icon={Flag}
        label={t('form.meetup')}
        placeholder={t('form.meetupPlaceholder')}
        value={meetup.field.value}
        near={origin.field.value ?? undefined}
        onChange={(place) => meetup.field.onChange(place)}
        onClear={() => meetup.field.onChange(null)}
      />
    </FormSection>
  );
}
