import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, OfflineBanner, Screen } from '@/shared/ui';

import { useEventForm, type EventFormOptions } from '../model/use-event-form';
import { useInitialScroll } from '../model/use-initial-scroll';
import { AdmissionFields } from './AdmissionFields';
import { FormTextField } from './FormTextField';
import { PlaceFields } from './PlaceFields';
import { PlanField } from './PlanField';
import { SaveBar } from './SaveBar';
import { ScheduleFields } from './ScheduleFields';
import { TypePicker } from './TypePicker';

interface EventFormProps extends EventFormOptions {
  /** The section that the form opens at. */
  section?: 'plan';
}

export function EventForm({ event, draft, section, onSaved }: EventFormProps): ReactNode {
  const { t } = useTranslation('event');
  const { form, eventId, ...saveBarProps } = useEventForm({ event, draft, onSaved });
  const [isTimezoneChosen, setIsTimezoneChosen] = useState(event !== undefined);
  const { scrollRef, scrollToLayout } = useInitialScroll();

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={<Header variant="close" title={t(event ? 'form.editTitle' : 'form.createTitle')} />}
      footer={<SaveBar {...saveBarProps} />}
    >
      <OfflineBanner message={t('offlineMessage')} />
      <FormProvider {...form}>
        <FormTextField
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          enterKeyHint="done"
        />
        <TypePicker eventId={eventId} />
        <PlaceFields isTimezoneChosen={isTimezoneChosen} />
        <ScheduleFields onTimezoneChosen={() => setIsTimezoneChosen(true)} />
        <AdmissionFields />
        <View onLayout={section === 'plan' ? scrollToLayout : undefined}>
          <PlanField />
        </View>
      </FormProvider>
    </Screen>
  );
}
