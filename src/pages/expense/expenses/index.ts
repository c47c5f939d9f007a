export { ExpensesPage } from './ui/ExpensesPage';
