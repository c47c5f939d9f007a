import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMediaLabel, MediaBadge, MediaPreview, PlayMark } from '@/entities/media';
import type { AlbumItem } from '@/shared/api';
import { isVideoMime, useMediaFile } from '@/shared/media-files';
import { Touchable } from '@/shared/ui';

interface SentMediaProps {
  chatId: string;
  item: AlbumItem;
  onLongPress?(): void;
}

/** Fills its parent with a sent photo or video. A press opens the viewer. */
export function SentMedia({ chatId, item, onLongPress }: SentMediaProps): ReactNode {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const { isError, isPaused } = useMediaFile(item.media);

  return (
    <Touchable
      aria-label={getMediaLabel(item.media.mime)}
      onPress={() => navigation.navigate('MediaViewer', { chatId, item })}
      onLongPress={onLongPress}
      className="flex-1"
    >
      <MediaPreview media={item.media} />
      {isVideoMime(item.media.mime) && <PlayMark />}
      {(isError || isPaused) && (
        <MediaBadge icon={CloudOff} text={t('download.previewOnly')} className="left-2 top-2" />
      )}
    </Touchable>
  );
}
