import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraft, useMessageEntries, type MessageEntry } from '@/features/send-message';
import type { Chat } from '@/shared/api';
import { formatListTimestamp } from '@/shared/lib/dates';
import { useNow } from '@/shared/lib/use-now';
import { useCurrentUserId } from '@/shared/session';
import { CountBadge, Cover, Icon, Text, Touchable } from '@/shared/ui';

import { describePreview } from '../model/describe-preview';

function UnsentMark({ entries }: { entries: MessageEntry[] }): ReactNode {
  const { t } = useTranslation('chat');

  if (entries.length === 0) return null;
  return entries.every((entry) => entry.status === 'pending') ? (
    <Icon icon={Clock} size={16} color="foreground-muted" label={t('message.pending')} />
  ) : (
    <Icon icon={CircleAlert} size={16} color="danger" label={t('message.notSent')} />
  );
}

export function ChatRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const nowMs = useNow();
  const draft = useDraft(chat.id);
  const entries = useMessageEntries(chat.id);

  const { preview, unreadCount } = chat;
  const hasUnread = unreadCount > 0;
  const lastEntry = entries.at(-1);
  const previewText = describePreview({ draft, lastEntry, preview }, userId);
  const sentAt = lastEntry?.createdAt ?? preview?.message.sentAt;
  const timestamp = sentAt && formatListTimestamp(sentAt);
  const unreadLabel = hasUnread && t('list.unread', { count: unreadCount });

  return (
    <Touchable
      aria-label={[chat.title, unreadLabel, previewText, timestamp].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      className="flex-row gap-3 px-4 py-2.5"
    >
      <Cover
        type={chat.eventType}
        seed={chat.eventId}
        isMuted={Date.parse(chat.eventEndAt) < nowMs}
        className="h-[60px] w-[60px] rounded-card"
      />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="control" numberOfLines={1} className="flex-1">
            {chat.title}
          </Text>
          <Text
            variant="caption"
            weight={hasUnread ? 'semibold' : 'regular'}
            color={hasUnread ? 'primary' : 'foreground-muted'}
            isTabular
          >
            {timestamp}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <Text
            variant="label"
            color={hasUnread ? 'foreground' : 'foreground-muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {previewText.replace(/\s+/g, ' ')}
          </Text>
          <UnsentMark entries={entries} />
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
