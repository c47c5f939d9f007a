import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';
import { MessageContent } from './MessageContent';
import { MessageFooter } from './MessageFooter';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 28;

/** Places a message on its sender's side, with the avatar beside the last message of a group. */
export function UserMessage({ row }: { row: MessageRow }): ReactNode {
  const { message, entry, isOwn, isGroupStart, isGroupEnd } = row;
  const getPerson = usePersonLookup();

  return (
    <View className={`flex-row items-end gap-2 ${isGroupStart ? 'pt-2.5' : 'pt-0.5'}`}>
      <View style={{ width: AVATAR_SIZE }}>
        {!isOwn && isGroupEnd && <Avatar {...getPerson(message.senderId)} size={AVATAR_SIZE} />}
      </View>
      <View className={`flex-1 ${isOwn ? 'items-end pl-4' : 'items-start pr-8'}`}>
        <MessageContent row={row} />
        <MessageFooter message={message} />
        {entry && <SendFailure entry={entry} />}
      </View>
    </View>
  );
}
