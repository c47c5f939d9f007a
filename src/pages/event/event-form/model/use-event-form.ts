import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { promptVerification } from '@/features/publish-event';
import { useGetMe, type ApiError, type Event, type EventInput } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { useDiscardGuard } from '@/shared/navigation';

import { confirmPlan } from './confirm-plan';
import { eventFormSchema, type EventFields, type EventFormValues } from './form-schema';
import {
  convertToFormValues,
  createDefaultValues,
  type EditableEvent,
  type EventDraft,
} from './form-values';
import { useSaveEvent } from './use-save-event';

const PLAN_FIELDS = ['plan', 'startDate', 'startTime', 'endDate', 'endTime', 'timezone'] as const;

export interface EventFormOptions {
  /** The event to edit. Only its value at the first render is used. */
  event?: EditableEvent;
  draft?: EventDraft;
  onSaved(event: Event): void;
}

interface EventFormState {
  form: UseFormReturn<EventFormValues, unknown, EventFields>;
  eventId: string;
  event?: Event;
  errorMessage?: string;
  pendingStatus?: EventInput['status'];
  onSave(status: EventInput['status']): void;
}

export function useEventForm({ event, draft, onSaved }: EventFormOptions): EventFormState {
  const { t } = useTranslation('event');
  const homePlace = useGetMe().data?.homePlace ?? null;
  const [initialEvent] = useState(event);
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event ? convertToFormValues(event) : createDefaultValues(homePlace, draft),
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const { disableGuard } = useDiscardGuard(isDirty);
  const mutation = useSaveEvent(initialEvent);

  function handleSuccess(savedEvent: Event): void {
    disableGuard();
    onSaved(savedEvent);
  }

  function handleMissingVerification(input: EventInput): void {
    if (initialEvent && initialEvent.status !== 'draft') {
      if (initialEvent.role === 'organiser') void promptVerification({ isDraftKept: false });
      return;
    }
    const onSuccess = (draft: Event): void => {
      handleSuccess(draft);
      void promptVerification({ isDraftKept: true });
    };
    mutation.mutate({ ...input, status: 'draft' }, { onSuccess });
  }

  function handleError(error: ApiError, input: EventInput): void {
    if (error.code === 'verification_required') handleMissingVerification(input);
    if (error.code === 'capacity_too_low') {
      form.setError('capacity', { message: getErrorMessage(error) }, { shouldFocus: true });
      mutation.reset();
    }
  }

  function submitForm(status: EventInput['status']): void {
    void form.handleSubmit(async (fields) => {
      // An event that was ended early keeps days after its end, which other edits must not remove.
      const isPlanAffected = !initialEvent || PLAN_FIELDS.some((field) => dirtyFields[field]);
      const plan = isPlanAffected
        ? await confirmPlan(...form.getValues(['plan', 'startDate', 'endDate']))
        : fields.plan;
      if (!plan) return;
      const input = { ...fields, plan, id: eventId, status };
      mutation.mutate(input, { onSuccess: handleSuccess, onError: handleError });
    })();
  }

  const saveErrorMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  return {
    form,
    eventId,
    event: initialEvent,
    errorMessage: Object.keys(errors).length > 0 ? t('form.validation.summary') : saveErrorMessage,
    pendingStatus: mutation.isPending ? mutation.variables.status : undefined,
    onSave: submitForm,
  };
}
