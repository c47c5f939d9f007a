import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat, Message } from '@/shared/api';

import type { MessageSheet } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';
import { groupReactions, REACTION_ICONS } from '../../model/reactions';
import { MessageMenu } from './MessageMenu';
import { PeopleSheet } from './PeopleSheet';

interface MessageSheetsProps {
  chat: Chat;
  rows: MessageRow[];
  sheet: MessageSheet;
  onEdit(message: Message): void;
  onClose(): void;
}

/** Shows the open sheet of one message. It is outside the list, whose rows are recycled. */
export function MessageSheets({
  chat,
  rows,
  sheet,
  onEdit,
  onClose,
}: MessageSheetsProps): ReactNode {
  const { t } = useTranslation('chat');
  const row = rows.find(({ message }) => message.id === sheet.messageId);
  if (!row || row.message.deletedAt) return null;
  const { message } = row;

  if (sheet.name === 'votes' && message.kind === 'poll') {
    const { question, options } = message.payload;
    const groups = options.map((option) => ({ label: option.text, userIds: option.voterIds }));
    return <PeopleSheet title={question} groups={groups} onClose={onClose} />;
  }
  if (sheet.name === 'reactions') {
    const groups = groupReactions(message.reactions).map(({ type, userIds }) => ({
      label: t(`reactions.${type}`),
      icon: REACTION_ICONS[type],
      userIds,
    }));
    return <PeopleSheet title={t('reactions.title')} groups={groups} onClose={onClose} />;
  }
  return <MessageMenu chat={chat} row={row} onEdit={onEdit} onClose={onClose} />;
}
