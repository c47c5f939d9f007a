import { replaceEqualDeep, useMutation, type UseMutationResult } from '@tanstack/react-query';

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
import { convertToFormValues } from './form-values';

/** Only changed fields are sent, so that a save keeps another organiser's concurrent edit. */
function pickChanges({ id, status, ...fields }: EventInput, event: Event): EventChanges {
  // The form has no seconds, so the stored event is compared as the form would submit it.
  const storedFields = { ...event, ...eventFormSchema.safeParse(convertToFormValues(event)).data };
  const changedEntries = Object.entries(fields).filter(([field, value]) => {
    const storedValue = storedFields[field as keyof typeof fields];
    return replaceEqualDeep(storedValue, value) !== storedValue;
  });
  const isPublishing = event.status === 'draft' && status === 'published';
  return { ...Object.fromEntries(changedEntries), ...(isPublishing && { status }) };
}

async function saveEvent(input: EventInput, initialEvent: Event | undefined): Promise<Event> {
  // After a lost response, `createEvent` returns the first attempt, which can lack later edits.
  const event = initialEvent ?? (await createEvent(input));
  const changes = pickChanges(input, event);
  if (!initialEvent && Object.keys(changes).length === 0) return event;
  return updateEvent(event.id, changes);
}

/** Updates `initialEvent`, which is the event as the form loaded it, or creates an event. */
export function useSaveEvent(initialEvent?: Event): UseMutationResult<Event, ApiError, EventInput> {
  return useMutation({
    mutationFn: (input) => saveEvent(input, initialEvent),
    onSuccess: cacheSavedEvent,
  });
}
