export { ExpenseDetailPage } from './ui/ExpenseDetailPage';
