import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidateLedger } from '@/entities/expense';
import {
  createSettlement,
  updateSettlement,
  withdrawSettlement,
  type SettlementUpdate,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { confirmAction } from '@/shared/ui';

import type { Payment } from './payment';

type PaymentChange = SettlementUpdate | 'withdraw';

/** Settlements need a connection, because the other person acts on them. */
export function usePaymentMutation(
  payment: Payment,
): UseMutationResult<unknown, Error, PaymentChange> {
  const [newId] = useState(() => randomUUID());
  const { id, eventId, fromId, toId, currency, amountMinor } = payment;

  function sendChange(change: PaymentChange): Promise<unknown> {
    if (change === 'withdraw') return withdrawSettlement(id ?? newId);
    const update = { amountMinor, ...change };
    if (id) return updateSettlement(id, update);
    return createSettlement(eventId, { id: newId, fromId, toId, currency, ...update });
  }

  return useMutation({
    mutationFn: sendChange,
    onSuccess: () => triggerHaptic('success'),
    onSettled: () => void invalidateLedger(eventId),
  });
}

export function confirmDispute(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('expense:settleUp.disputeTitle'),
    message: i18n.t('expense:settleUp.disputeMessage'),
    confirmLabel: i18n.t('expense:settleUp.disputeConfirm'),
    isDestructive: true,
  });
}

export function confirmWithdrawal(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('expense:settleUp.withdrawTitle'),
    message: i18n.t('expense:settleUp.withdrawMessage'),
    confirmLabel: i18n.t('expense:settleUp.withdrawConfirm'),
    isDestructive: true,
  });
}
