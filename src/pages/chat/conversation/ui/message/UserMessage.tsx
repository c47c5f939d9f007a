import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, useIsLargeText } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';
import { MessageContent } from './MessageContent';
import { MessageFooter } from './MessageFooter';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 28;
const AVATAR_COLUMN_WIDTH = 36;

/** Places a message on its sender's side, with the avatar beside the last message of a group. */
export function UserMessage({ row }: { row: MessageRow }): ReactNode {
  const { message, entry, isOwn, isGroupStart, isGroupEnd } = row;
  const getPerson = usePersonLookup();
  const isLargeText = useIsLargeText();
  const marginClassName = isOwn ? 'pl-4' : 'pr-8';
  const alignmentClassName = `${isOwn ? 'items-end' : 'items-start'} ${isLargeText ? '' : marginClassName}`;

  return (
    <View
      className={isGroupStart ? 'pt-2.5' : 'pt-0.5'}
      style={{ paddingLeft: AVATAR_COLUMN_WIDTH }}
    >
      <View className={alignmentClassName}>
        {!isOwn && isGroupEnd && (
          <View className="absolute bottom-0" style={{ left: -AVATAR_COLUMN_WIDTH }}>
            <Avatar {...getPerson(message.senderId)} size={AVATAR_SIZE} />
          </View>
        )}
        <MessageContent row={row} />
      </View>
      <View className={alignmentClassName}>
        <MessageFooter message={message} />
        {entry && <SendFailure entry={entry} />}
      </View>
    </View>
  );
}
