import { createContext, use } from 'react';

import type { Participant } from '@/shared/api';
import { i18n } from '@/shared/i18n';

type Person = Pick<Participant, 'displayName' | 'avatarUrl' | 'joinIndex'>;

export interface MessageSheet {
  name: 'menu' | 'votes' | 'reactions';
  messageId: string;
}

interface ChatContextValue {
  eventId: string;
  participants: Participant[];
  blockedUserIds?: ReadonlySet<string>;
  /** The search result that the list scrolls to and tints. */
  highlightedMessageId?: string;
  openSheet?(sheet: MessageSheet): void;
}

/** What the rows need to know about the open chat. */
export const ChatContext = createContext<ChatContextValue>({ eventId: '', participants: [] });

/** Returns a lookup by user id. A message can arrive before its sender is in the participants. */
export function usePersonLookup(): (userId: string) => Person {
  const { participants } = use(ChatContext);
  return (userId) =>
    participants.find((participant) => participant.userId === userId) ?? {
      displayName: i18n.t('chat:unknownPerson'),
      avatarUrl: null,
      joinIndex: 0,
    };
}
