import type { MediaRef } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { fetchMediaFile } from '@/shared/media-files';
import { showToast } from '@/shared/ui';

/** Opens the system's share sheet with the media's file. */
export async function shareMedia(media: MediaRef): Promise<void> {
  try {
    await getDevice().sharing.shareLocalFile(await fetchMediaFile(media), media.mime);
  } catch {
    showToast(i18n.t('media:viewer.shareFailed'), { tone: 'error' });
  }
}
