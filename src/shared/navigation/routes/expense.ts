import type { LocalImage } from '../../media-files';

/** A photo, with the values that the user confirmed beside it. */
export interface ScannedReceipt {
  image: LocalImage;
  amountText: string;
  /** Undefined if none was read or picked. */
  date?: string;
}

export type ExpenseRoutes = {
  Expenses: { eventId: string };
  ExpenseForm: { eventId: string; expenseId?: string; receipt?: ScannedReceipt };
  ExpenseDetail: { eventId: string; expenseId: string };
  ReceiptScan: { eventId: string; currency: string };
  ReceiptViewer: { receiptKey?: string | null; fileName?: string };
  MemberBalance: { eventId: string; userId: string };
  Spending: { eventId: string };
  Recurrences: { eventId: string };
  SettleUp: { eventId: string };
  ImportExpenses: { eventId: string };
  ClaimGuest: { token: string };
};
