import {
  getGetEventQueryKey,
  getGetFeeTotalsQueryKey,
  getListEventsQueryKey,
  getListFormerPaymentsQueryKey,
  getListInvitesQueryKey,
  getListParticipantsQueryKey,
  getListReceivedInvitesQueryKey,
  invalidateQueries,
  subscribeToEventUpdates,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

import type { AppModule } from './app-module';

function subscribeToEvents(): Unsubscribe {
  return combineSubscriptions(
    subscribeToEventUpdates('event', (eventId) =>
      invalidateQueries(
        getListEventsQueryKey(),
        getGetEventQueryKey(eventId),
        getListInvitesQueryKey(eventId),
        getGetFeeTotalsQueryKey(eventId),
        getListFormerPaymentsQueryKey(),
        getListReceivedInvitesQueryKey(),
      ),
    ),
    subscribeToEventUpdates('participants', (eventId) =>
      invalidateQueries(
        getListEventsQueryKey(),
        getListParticipantsQueryKey(eventId),
        getGetFeeTotalsQueryKey(eventId),
      ),
    ),
    subscribeToEventUpdates('invites', (eventId) =>
      invalidateQueries(getListInvitesQueryKey(eventId), getListReceivedInvitesQueryKey()),
    ),
  );
}

export const eventModule: AppModule = {
  tab: {
    name: 'EventsTab',
    path: '',
    getComponent: () => require('@/pages/event/events-tab').EventsTabPage,
  },
  screens: [
    {
      name: 'EventForm',
      path: 'event-form/:eventId?',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/event/event-form').EventFormPage,
    },
    {
      name: 'EventDetail',
      path: 'events/:eventId',
      getComponent: () => require('@/pages/event/event-detail').EventDetailPage,
    },
    {
      name: 'Participants',
      path: 'events/:eventId/participants',
      getComponent: () => require('@/pages/event/participants').ParticipantsPage,
    },
    {
      name: 'Invite',
      path: 'events/:eventId/invite',
      getComponent: () => require('@/pages/event/invite').InvitePage,
    },
    {
      name: 'JoinEvent',
      path: 'join/:token',
      getComponent: () => require('@/pages/event/join-event').JoinEventPage,
    },
    {
      name: 'Groups',
      path: 'groups',
      getComponent: () => require('@/pages/event/groups').GroupsPage,
    },
    {
      name: 'GroupDetail',
      getComponent: () => require('@/pages/event/group-detail').GroupDetailPage,
    },
    {
      name: 'GroupForm',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/event/group-form').GroupFormPage,
    },
  ],
  subscribe: subscribeToEvents,
};
