import type { MediaRef } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { fetchMediaFile } from '@/shared/media-files';
import { confirmAction, showToast } from '@/shared/ui';

async function offerLibrarySettings(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('media:viewer.libraryDeniedTitle'),
    message: i18n.t('media:viewer.libraryDeniedMessage'),
    confirmLabel: i18n.t('actions.openSettings'),
  });
  if (isConfirmed) await getDevice().openSettings();
}

/** Saves the media to the phone's photo library, and tells the user the outcome. */
export async function saveToLibrary(media: MediaRef): Promise<void> {
  const { mediaLibrary } = getDevice();
  try {
    if (!(await mediaLibrary.requestPermission())) return await offerLibrarySettings();
    await mediaLibrary.saveFile(await fetchMediaFile(media));
    showToast(i18n.t('media:viewer.saved'), { tone: 'success' });
  } catch {
    showToast(i18n.t('media:viewer.saveFailed'), { tone: 'error' });
  }
}
