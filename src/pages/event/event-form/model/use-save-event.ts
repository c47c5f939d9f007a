import { replaceEqualDeep, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { cacheSavedEvent } from '@/entities/event';
import {
  createEvent,
  updateEvent,
  type ApiError,
  type Event,
  type EventChanges,
  type EventInput,
} from '@/shared/api';

import { eventFormSchema } from './form-schema';
import { convertToFormValues, type EditableEvent } from './form-values';

/** Only changed fields are sent, so that a save keeps another organiser's concurrent edit. */
function pickChanges({ id, status, ...fields }: EventInput, event: EditableEvent): EventChanges {
  // The form has no seconds, so the stored event is compared as the form would submit it.
  const storedFields = { ...event, ...eventFormSchema.safeParse(convertToFormValues(event)).data };
  const changedEntries = Object.entries(fields).filter(([field, value]) => {
    const storedValue = storedFields[field as keyof typeof fields];
    return replaceEqualDeep(storedValue, value) !== storedValue;
  });
  const isPublishing = event.status === 'draft' && status === 'published';
  return { ...Object.fromEntries(changedEntries), ...(isPublishing && { status }) };
}

async function saveNewEvent(input: EventInput, isRetry: boolean): Promise<Event> {
  const event = await createEvent(input);
  if (!isRetry) return event;
  // After a lost response, `createEvent` returns the first attempt, which can lack later edits.
  const { id, status, ...fields } = input;
  return updateEvent(id, { ...fields, status: event.status === 'draft' ? status : undefined });
}

/** Updates `initialEvent`, which is the event as the form loaded it, or creates an event. */
export function useSaveEvent(
  initialEvent?: EditableEvent,
): UseMutationResult<Event, ApiError, EventInput> {
  const attemptCountRef = useRef(0);
  return useMutation({
    mutationFn(input) {
      if (initialEvent) return updateEvent(input.id, pickChanges(input, initialEvent));
      attemptCountRef.current += 1;
      return saveNewEvent(input, attemptCountRef.current > 1);
    },
    onSuccess: cacheSavedEvent,
  });
}
