import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getCalendarFile } from './calendar-file.ts';
import { deleteEvent } from './delete-event.ts';
import {
  calendarFileSchema,
  eventChangesSchema,
  eventInputSchema,
  eventPageSchema,
  eventSchema,
} from './schemas.ts';
import { createEvent, getEvent, listEvents } from './service.ts';
import { updateEvent } from './update-event.ts';

export const eventRoutes = [
  defineRoute({
    operationId: 'createEvent',
    summary: 'Create an event with its chat, and make the caller its organiser',
    method: 'post',
    path: '/events',
    access: 'profile',
    body: eventInputSchema,
    response: eventSchema,
    handle: ({ context, caller, body }) => createEvent(context, caller.userId, body),
  }),
  defineRoute({
    operationId: 'listEvents',
    summary: "List the caller's events, the latest end first",
    method: 'get',
    path: '/events',
    access: 'profile',
    query: pageQuerySchema,
    response: eventPageSchema,
    handle: ({ context, caller, query }) => listEvents(context, caller.userId, query),
  }),
  defineRoute({
    operationId: 'getEvent',
    summary: "Get an event with the caller's role and permissions",
    method: 'get',
    path: '/events/{id}',
    access: 'profile',
    params: idParamsSchema,
    response: eventSchema,
    handle: ({ context, caller, params }) => getEvent(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'updateEvent',
    summary: 'Change fields of an event, or publish, end or cancel it',
    method: 'patch',
    path: '/events/{id}',
    access: 'profile',
    params: idParamsSchema,
    body: eventChangesSchema,
    response: eventSchema,
    handle: ({ context, caller, params, body }) =>
      updateEvent(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteEvent',
    summary: 'Delete an event that has no open balance or refund',
    method: 'delete',
    path: '/events/{id}',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteEvent(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'getCalendarFile',
    summary: 'Get an event as an iCalendar file',
    method: 'get',
    path: '/events/{id}/calendar-file',
    access: 'profile',
    params: idParamsSchema,
    response: calendarFileSchema,
    handle: ({ context, caller, params }) => getCalendarFile(context, caller.userId, params.id),
  }),
];
