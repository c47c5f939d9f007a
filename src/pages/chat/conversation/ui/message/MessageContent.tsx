import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaMessage, useIsMediaCancelled } from '@/features/chat-media';
import { LocationMessageCard } from '@/features/share-location';
import { Text } from '@/shared/ui';

import { ChatContext } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';
import { useMenuTrigger } from '../../model/use-menu-trigger';
import { Bubble } from './Bubble';
import { ChecklistCard } from './ChecklistCard';
import { MessageStatus } from './MessageStatus';
import { MessageText } from './MessageText';
import { PollCard } from './PollCard';
import { SenderName } from './SenderName';

/** Stands in for content that is not shown. */
function PlaceholderBubble({ row, text }: { row: MessageRow; text: string }): ReactNode {
  return (
    <Bubble row={row} variant="plain" className="gap-0.5 px-3 py-2">
      <SenderName row={row} />
      <View className="flex-row flex-wrap items-end gap-x-2">
        <Text color="foreground-muted">{text}</Text>
        <MessageStatus row={row} color="foreground-muted" />
      </View>
    </Bubble>
  );
}

export function MessageContent({ row }: { row: MessageRow }): ReactNode {
  const { t } = useTranslation('chat');
  const { message, isOwn } = row;
  const { eventId, blockedUserIds } = use(ChatContext);
  const { openMenu, accessibilityProps } = useMenuTrigger(message);
  const isCancelled = useIsMediaCancelled(message);
  const isBlocked = blockedUserIds?.has(message.senderId);
  const variant = isOwn ? 'filled' : 'plain';

  if (message.deletedAt) return <PlaceholderBubble row={row} text={t('message.deleted')} />;
  if (isCancelled) return <PlaceholderBubble row={row} text={t('message.cancelled')} />;
  if (isBlocked) return <PlaceholderBubble row={row} text={t('message.blocked')} />;
  switch (message.kind) {
    case 'text':
      return (
        <Bubble row={row} variant={variant} className="gap-0.5 px-3 py-2">
          <SenderName row={row} />
          <MessageText row={row} />
        </Bubble>
      );
    case 'media':
      return (
        <Bubble row={row} variant={variant} hasControls>
          <SenderName row={row} className="max-w-48 px-3 py-1.5" />
          <MediaMessage message={message} onLongPress={openMenu}>
            {message.body === '' ? (
              <View
                {...accessibilityProps}
                className="absolute bottom-2 right-2 rounded-full bg-scrim/60 px-2 pb-0.5 pt-[3px]"
              >
                <MessageStatus row={row} color="on-media" />
              </View>
            ) : (
              <View {...accessibilityProps} className="px-3 py-2">
                <MessageText row={row} />
              </View>
            )}
          </MediaMessage>
        </Bubble>
      );
    case 'location':
      return (
        <LocationMessageCard
          eventId={eventId}
          message={message}
          status={<MessageStatus row={row} color="foreground-muted" />}
          onLongPress={openMenu}
        />
      );
    case 'poll':
      return <PollCard row={row} poll={message.payload} />;
    case 'checklist':
      return <ChecklistCard row={row} checklist={message.payload} />;
    default:
      return <PlaceholderBubble row={row} text={t('system.unsupported')} />;
  }
}
