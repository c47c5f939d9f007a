import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMediaLabel } from '@/entities/media';
import { useChat } from '@/entities/message';
import { useParticipants } from '@/entities/participant';
import type { AlbumItem } from '@/shared/api';
import { formatDateTime } from '@/shared/lib/dates';
import { IconButton, Text } from '@/shared/ui';

import { saveToLibrary } from '../model/save-to-library';

function SenderName({ eventId, item }: { eventId: string; item: AlbumItem }): ReactNode {
  const sender = useParticipants(eventId).data?.find(({ userId }) => userId === item.senderId);
  return (
    <Text role="heading" weight="semibold" color="on-media" numberOfLines={1}>
      {sender?.displayName ?? getMediaLabel(item.media.mime)}
    </Text>
  );
}

export function ViewerHeader({ chatId, item }: { chatId: string; item: AlbumItem }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const { chat } = useChat(chatId);
  const save = useMutation({ mutationFn: saveToLibrary });

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5 py-1">
      <IconButton
        icon={X}
        color="on-media"
        label={t('common:actions.close')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {chat && <SenderName eventId={chat.eventId} item={item} />}
        <Text variant="caption" color="on-media" numberOfLines={1} className="opacity-70">
          {formatDateTime(item.sentAt)}
        </Text>
      </View>
      <IconButton
        icon={Download}
        color="on-media"
        label={t('viewer.save')}
        isDisabled={save.isPending}
        onPress={() => save.mutate(item.media)}
      />
    </View>
  );
}
