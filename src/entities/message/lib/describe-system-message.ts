import type { SystemMessage } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatTime } from '@/shared/lib/dates';
import { formatDuration } from '@/shared/lib/measurements';
import { formatMoney } from '@/shared/lib/money';

type EventTopic = 'title' | 'dates' | 'origin' | 'meetup' | 'price' | 'capacity' | 'plan';

const TOPICS_BY_EVENT_FIELD: Record<string, EventTopic> = {
  title: 'title',
  startAt: 'dates',
  endAt: 'dates',
  timezone: 'dates',
  origin: 'origin',
  meetup: 'meetup',
  isPaid: 'price',
  priceMinor: 'price',
  capacity: 'capacity',
  plan: 'plan',
};

function describeEventUpdate(name: string, fields: string[]): string {
  const [topic, ...otherTopics] = new Set(fields.map((field) => TOPICS_BY_EVENT_FIELD[field]));
  return topic && otherTopics.length === 0
    ? i18n.t(`chat:system.eventTopicUpdated.${topic}`, { name })
    : i18n.t('chat:system.eventUpdated', { name });
}

/** Words a system message. `getName` returns the name to show for a user id. */
export function describeSystemMessage(
  { senderId, payload }: SystemMessage,
  getName: (userId: string) => string,
): string {
  const name = getName(senderId);
  switch (payload.type) {
    case 'participantJoined':
    case 'eventCancelled':
    case 'eventEnded':
    case 'sosResolved':
    case 'expensesImported':
    case 'guestClaimed':
    case 'callStarted':
      return i18n.t(`chat:system.${payload.type}`, { name });
    case 'participantReadmitted':
    case 'participantPromoted':
    case 'participantDemoted':
    case 'eventHandedOver':
    case 'sosResponded':
      return i18n.t(`chat:system.${payload.type}`, { name, subject: getName(payload.userId) });
    case 'participantRemoved':
      return payload.userId === senderId
        ? i18n.t('chat:system.participantLeft', { name })
        : i18n.t('chat:system.participantRemoved', { name, subject: getName(payload.userId) });
    case 'sosRaised':
      return i18n.t('chat:system.sosRaised', { name, time: formatTime(payload.at) });
    case 'callEnded':
      return payload.durationS < 60
        ? i18n.t('chat:system.shortCallEnded', { seconds: payload.durationS })
        : i18n.t('chat:system.callEnded', { duration: formatDuration(payload.durationS) });
    case 'eventUpdated':
      return describeEventUpdate(name, payload.fields);
    case 'expenseAdded':
    case 'expenseUpdated':
    case 'expenseDeleted':
    case 'expenseRestored':
    case 'expenseRepeated':
    case 'recurrenceStopped':
      return i18n.t(`chat:system.${payload.type}`, {
        name,
        title: payload.title,
        amount: formatMoney(payload.amountMinor, payload.currency),
      });
    default:
      // The server can be newer than the installed app.
      payload satisfies never;
      return i18n.t('chat:system.unsupported');
  }
}
