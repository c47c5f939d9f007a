import { getClaimLink, type Participant } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { showErrorToast } from '@/shared/lib/run-request';

/** Opens the share sheet with the guest's claim link. A failure is shown as a toast. */
export async function shareClaimLink(
  eventId: string,
  guest: Pick<Participant, 'userId' | 'displayName'>,
): Promise<void> {
  try {
    const { url } = await getClaimLink(eventId, guest.userId);
    await getDevice().sharing.shareText(
      i18n.t('expense:guests.shareText', { name: guest.displayName, url }),
    );
  } catch (error) {
    showErrorToast(error);
  }
}
