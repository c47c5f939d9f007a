import type { Message } from '@/shared/api';
import { i18n } from '@/shared/i18n';

type KindLabel = 'photo' | 'video' | 'media' | 'poll' | 'checklist' | 'location' | 'liveLocation';

function addLabel(kindLabel: KindLabel, text: string): string {
  return [i18n.t(`chat:kinds.${kindLabel}`), text].filter(Boolean).join(' · ');
}

function describeContent(message: Message): string {
  switch (message.kind) {
    case 'media':
      if (!message.media) return addLabel('media', message.body);
      return addLabel(message.media.mime.startsWith('video/') ? 'video' : 'photo', message.body);
    case 'poll':
      return addLabel('poll', message.payload.question);
    case 'checklist':
      return addLabel(
        'checklist',
        message.body || message.payload.items.map((item) => item.text).join(', '),
      );
    case 'location':
      return addLabel(message.payload.isLive ? 'liveLocation' : 'location', message.body);
    default:
      return message.body;
  }
}

/** Summarises a user message in one line, for a preview or a title. */
export function describeMessage(message: Message): string {
  if (message.deletedAt) return i18n.t('chat:message.deleted');
  if (message.state === 'cancelled') return i18n.t('chat:message.cancelled');
  return describeContent(message).replace(/\s+/g, ' ');
}
