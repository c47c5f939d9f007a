import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Text, useMemberTextColor } from '@/shared/ui';

import { usePersonLookup } from '../model/chat-context';
import type { MessageRow } from '../model/message-rows';
import { MessageStatus } from './MessageStatus';

const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 6;

/** The corners on the sender's side are tighter where the bubbles of a group meet. */
function getCornerStyle({ isOwn, isGroupStart }: MessageRow): ViewStyle {
  const side = isOwn ? 'Right' : 'Left';
  return {
    borderRadius: BUBBLE_RADIUS,
    [`borderTop${side}Radius`]: isGroupStart ? BUBBLE_RADIUS : JOINED_RADIUS,
    [`borderBottom${side}Radius`]: JOINED_RADIUS,
  };
}

function SenderName({ senderId }: { senderId: string }): ReactNode {
  const getPerson = usePersonLookup();
  const { displayName, joinIndex } = getPerson(senderId);
  const color = useMemberTextColor(joinIndex);

  return (
    <Text variant="caption" weight="semibold" numberOfLines={1} style={{ color }}>
      {displayName}
    </Text>
  );
}

export function TextBubble({ row }: { row: MessageRow }): ReactNode {
  const { t } = useTranslation('chat');
  const { message, isOwn, isGroupStart } = row;
  const isDeleted = message.deletedAt !== null;
  const isFilled = isOwn && !isDeleted;

  return (
    <View
      accessible
      className={`max-w-full gap-0.5 px-3 py-2 ${isFilled ? 'bg-primary' : 'bg-surface'}`}
      style={getCornerStyle(row)}
    >
      {!isOwn && isGroupStart && <SenderName senderId={message.senderId} />}
      <View className="flex-row flex-wrap items-end gap-x-2">
        {isDeleted ? (
          <Text color="foreground-muted">{t('message.deleted')}</Text>
        ) : (
          <Text color={isFilled ? 'on-primary' : 'foreground'} className="max-w-full">
            {message.body}
          </Text>
        )}
        <MessageStatus row={row} color={isFilled ? 'on-primary' : 'foreground-muted'} />
      </View>
    </View>
  );
}
