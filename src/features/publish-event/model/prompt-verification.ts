import { getGetMeQueryKey, queryClient } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { navigationRef } from '@/shared/navigation';
import { confirmAction } from '@/shared/ui';

const t = i18n.getFixedT(null, 'event');

/** Explains a `verification_required` refusal, and offers to open Verification. */
export async function promptVerification({ isDraftKept }: { isDraftKept: boolean }): Promise<void> {
  const isPending = queryClient.getQueryData(getGetMeQueryKey())?.verification === 'pending';
  const reason = t(isPending ? 'verification.pendingMessage' : 'verification.message');
  const isConfirmed = await confirmAction({
    title: t('verification.title'),
    message: isDraftKept ? `${reason} ${t('verification.draftKept')}` : reason,
    confirmLabel: t(isPending ? 'verification.viewStatus' : 'verification.start'),
    cancelLabel: t('menu.dismiss'),
  });
  if (isConfirmed) navigationRef.navigate('Verification');
}
