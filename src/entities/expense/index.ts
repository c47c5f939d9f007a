export { changeExpenseOperation } from './api/expense-operations';
export {
  invalidateLedger,
  scheduleLedgerRefetch,
  useExpensePages,
  useMyBalances,
  useRecurrences,
  useSettlements,
  useWaitingSettlements,
  type ExpenseFilter,
} from './api/expense-queries';
export { formatBalance, formatSchedule, getBalanceColor } from './model/ledger-text';
export { CATEGORY_ICONS } from './model/categories';
export { confirmSettledChange } from './model/confirm-settled-change';
export { applyUnsentChanges, listRejectedEntries, type LocalExpense } from './model/local-expense';
export {
  describeMember,
  formatPaidBy,
  useMemberLookup,
  type Member,
  type MemberLookup,
} from './model/member-lookup';
export { useExpense } from './model/use-expense';
export { AmountText } from './ui/AmountText';
export { CurrencyChips } from './ui/CurrencyChips';
export { EventLedgerSync } from './ui/EventLedgerSync';
export { HeroAmount } from './ui/HeroAmount';
export { LedgerList } from './ui/LedgerList';
export { MemberSheet } from './ui/MemberSheet';
export { ReceiptImage, ReceiptThumbnail } from './ui/ReceiptImage';
export { RejectionBanner } from './ui/RejectionBanner';
export { UnsentMark } from './ui/UnsentMark';
