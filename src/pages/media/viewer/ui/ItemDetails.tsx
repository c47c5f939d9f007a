import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getMediaLabel } from '@/entities/media';
import { useParticipants } from '@/entities/participant';
import type { AlbumItem } from '@/shared/api';
import { formatDateTime } from '@/shared/lib/dates';
import { Avatar, FontScaleLimit, Text } from '@/shared/ui';

/** The sender, the time and the caption. A caption of one line adds no height. */
export function ItemDetails({ eventId, item }: { eventId: string; item: AlbumItem }): ReactNode {
  const sender = useParticipants(eventId).data?.find(({ userId }) => userId === item.senderId);

  return (
    <FontScaleLimit>
      <View className="min-h-[76px] justify-end gap-2 px-4 pt-3">
        {item.body !== '' && (
          <ScrollView className="max-h-24 grow-0">
            <Text color="on-media">{item.body}</Text>
          </ScrollView>
        )}
        <View className="flex-row items-center gap-2.5">
          {sender && <Avatar {...sender} size={36} />}
          <View className="flex-1">
            <Text
              role="heading"
              variant="label"
              weight="semibold"
              color="on-media"
              numberOfLines={1}
            >
              {sender?.displayName ?? getMediaLabel(item.media.mime)}
            </Text>
            <Text variant="caption" color="on-media" numberOfLines={1} className="opacity-80">
              {formatDateTime(item.sentAt)}
            </Text>
          </View>
        </View>
      </View>
    </FontScaleLimit>
  );
}
