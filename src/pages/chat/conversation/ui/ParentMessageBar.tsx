import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from '@/entities/message';
import type { Message } from '@/shared/api';
import { Avatar, FontScaleLimit, Text, useMemberTextColor } from '@/shared/ui';

import { ChatContext, usePersonLookup } from '../model/chat-context';

/** Quotes the message that a side chat is about. */
export function ParentMessageBar({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('chat');
  const isBlocked = use(ChatContext).blockedUserIds?.has(message.senderId);
  const getPerson = usePersonLookup();
  const sender = getPerson(message.senderId);
  const color = useMemberTextColor(sender.joinIndex);

  return (
    <FontScaleLimit>
      <View
        accessible
        className="flex-row items-center gap-2.5 border-b border-border bg-surface px-3 py-2.5"
      >
        <Avatar {...sender} size={28} />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" numberOfLines={1} style={{ color }}>
            {sender.displayName}
          </Text>
          <Text numberOfLines={2}>
            {isBlocked ? t('message.blocked') : describeMessage(message)}
          </Text>
        </View>
      </View>
    </FontScaleLimit>
  );
}
