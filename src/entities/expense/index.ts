export { createExpenseOperation, type ExpensePayload } from './api/expense-operations';
export { invalidateLedger } from './api/expense-queries';
export { formatBalance, getBalanceColor } from './model/balance-display';
export { CATEGORY_ICONS } from './model/categories';
export { useMemberLookup, type Member, type MemberLookup } from './model/member-lookup';
export { HeroAmount } from './ui/HeroAmount';
export { RejectionBanner } from './ui/RejectionBanner';
export { UnsentMark } from './ui/UnsentMark';
