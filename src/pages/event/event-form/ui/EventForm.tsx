import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetMe, type ApiError, type Event, type EventInput } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { useDiscardGuard } from '@/shared/navigation';
import { Header, OfflineBanner, Screen } from '@/shared/ui';

import { eventFormSchema } from '../model/form-schema';
import { convertToFormValues, createDefaultValues } from '../model/form-values';
import { useSaveEvent } from '../model/use-save-event';
import { AdmissionFields } from './AdmissionFields';
import { FormTextField } from './FormTextField';
import { PlaceFields } from './PlaceFields';
import { SaveBar } from './SaveBar';
import { ScheduleFields } from './ScheduleFields';
import { TypePicker } from './TypePicker';

interface EventFormProps {
  /** The event to edit. Only its value at the first render is used. */
  event?: Event;
  onSaved(event: Event): void;
}

export function EventForm({ event, onSaved }: EventFormProps): ReactNode {
  const { t } = useTranslation('event');
  const homePlace = useGetMe().data?.homePlace ?? null;
  const [initialEvent] = useState(event);
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const [isTimezoneChosen, setIsTimezoneChosen] = useState(event !== undefined);
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event ? convertToFormValues(event) : createDefaultValues(homePlace),
  });
  const { isDirty, errors } = form.formState;
  const { disableGuard } = useDiscardGuard(isDirty);
  const mutation = useSaveEvent(initialEvent);

  function handleSuccess(savedEvent: Event): void {
    disableGuard();
    onSaved(savedEvent);
  }

  function handleError(error: ApiError): void {
    if (error.code !== 'capacity_too_low') return;
    form.setError('capacity', { message: getErrorMessage(error) }, { shouldFocus: true });
    mutation.reset();
  }

  function submitForm(status: EventInput['status']): void {
    void form.handleSubmit((fields) =>
      mutation.mutate(
        { ...fields, id: eventId, status },
        { onSuccess: handleSuccess, onError: handleError },
      ),
    )();
  }

  const saveErrorMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  const hasFieldErrors = Object.keys(errors).length > 0;
  return (
    <Screen
      isScrollable
      header={<Header variant="close" title={t(event ? 'form.editTitle' : 'form.createTitle')} />}
      footer={
        <SaveBar
          event={initialEvent}
          errorMessage={hasFieldErrors ? t('form.problems.summary') : saveErrorMessage}
          pendingStatus={mutation.isPending ? mutation.variables.status : undefined}
          onSave={submitForm}
        />
      }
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
      </FormProvider>
    </Screen>
  );
}
