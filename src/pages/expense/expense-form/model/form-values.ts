import { randomUUID } from 'expo-crypto';

import type { ExpenseCategory, Participant, SplitMode } from '@/shared/api';
import { getToday } from '@/shared/lib/dates';

/** What was entered for one person. Each mode keeps its own input while another mode is shown. */
export interface SplitInput {
  userId: string;
  isIncluded: boolean;
  amountText: string;
  shareCount: number;
}

export interface ExpenseFormValues {
  /** Created with the form, so that a repeated submit is a replay. */
  id: string;
  amountText: string;
  currency: string;
  title: string;
  /** While null, the category is suggested from the title. */
  category: ExpenseCategory | null;
  payerId: string;
  date: string;
  splitMode: SplitMode;
  /** In join order, which decides who receives a remainder. */
  splitInputs: SplitInput[];
}

export function createFormValues(
  participants: Participant[],
  payerId: string,
  currency: string,
): ExpenseFormValues {
  return {
    id: randomUUID(),
    amountText: '',
    currency,
    title: '',
    category: null,
    payerId,
    date: getToday(),
    splitMode: 'equal',
    splitInputs: participants
      .filter((participant) => participant.status === 'active')
      .map(({ userId }) => ({ userId, isIncluded: true, amountText: '', shareCount: 1 })),
  };
}
