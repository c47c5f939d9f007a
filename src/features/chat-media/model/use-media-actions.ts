import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import type { Chat } from '@/shared/api';
import { getDevice, type MediaPickerOptions, type MediaPickerSource } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { showErrorToast } from '@/shared/lib/run-request';
import { pickAssets } from '@/shared/media-files';
import { confirmAction, type SheetAction } from '@/shared/ui';

const LIBRARY_OPTIONS: MediaPickerOptions = {
  mediaTypes: ['images', 'videos'],
  selectionLimit: 30,
};

type MediaActions = [library: SheetAction, photo: SheetAction, video: SheetAction];

async function offerCameraSettings(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('media:attach.cameraDeniedTitle'),
    message: i18n.t('media:attach.cameraDeniedMessage'),
    confirmLabel: i18n.t('actions.openSettings'),
  });
  if (isConfirmed) await getDevice().openSettings();
}

/** The ways to attach media to a chat. Each opens a picker and then Media Review. */
export function useMediaActions({
  id: chatId,
  eventId,
}: Pick<Chat, 'id' | 'eventId'>): MediaActions {
  const { t } = useTranslation('media');
  const navigation = useNavigation();

  async function pickMedia(source: MediaPickerSource, options: MediaPickerOptions): Promise<void> {
    try {
      const assets = await pickAssets(source, options);
      if (assets === 'permissionDenied') await offerCameraSettings();
      else if (assets.length > 0) navigation.navigate('MediaReview', { chatId, eventId, assets });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return [
    {
      label: t('attach.library'),
      icon: Images,
      onPress: () => void pickMedia('library', LIBRARY_OPTIONS),
    },
    {
      label: t('attach.photo'),
      icon: Camera,
      onPress: () => void pickMedia('camera', { mediaTypes: ['images'] }),
    },
    {
      label: t('attach.video'),
      icon: Video,
      onPress: () => void pickMedia('camera', { mediaTypes: ['videos'] }),
    },
  ];
}
