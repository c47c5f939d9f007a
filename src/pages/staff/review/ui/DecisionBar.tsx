import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getListPendingVerificationsQueryKey,
  invalidateQueries,
  useDecideVerification,
  type PendingVerification,
  type VerificationDecision,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, BottomBar, Button, confirmAction, Sheet, showToast } from '@/shared/ui';

import { RejectionForm } from './RejectionForm';

export function DecisionBar({ request }: { request: PendingVerification }): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { mutate, isPending, error } = useDecideVerification({
    mutation: { onSettled: () => void invalidateQueries(getListPendingVerificationsQueryKey()) },
  });
  const errorBanner = error && <Banner tone="danger" message={getErrorMessage(error)} />;

  function sendDecision(decision: VerificationDecision): void {
    mutate(
      { id: request.id, data: decision },
      {
        onSuccess() {
          navigation.goBack();
          showToast(t(`review.decided.${decision.status}`), { tone: 'success' });
        },
      },
    );
  }

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('review.approveTitle', { name: request.legalName }),
      message: t('review.approveMessage'),
      confirmLabel: t('review.approveConfirm'),
    });
    if (isConfirmed) sendDecision({ status: 'verified' });
  }

  return (
    <BottomBar>
      {!isRejecting && errorBanner}
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('review.reject')}
          isDisabled={isPending}
          onPress={() => setIsRejecting(true)}
          className="flex-1"
        />
        <Button
          label={t('review.approve')}
          isLoading={isPending && !isRejecting}
          onPress={() => void confirmApproval()}
          className="flex-[1.6]"
        />
      </View>
      <Sheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('review.rejectTitle')}
      >
        {errorBanner}
        <RejectionForm
          isSending={isPending}
          onSubmit={(rejectionReason) => sendDecision({ status: 'rejected', rejectionReason })}
        />
      </Sheet>
    </BottomBar>
  );
}
