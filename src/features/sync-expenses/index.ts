export { LedgerSync } from './ui/LedgerSync';
