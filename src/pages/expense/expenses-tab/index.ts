export { ExpensesTabPage } from './ui/ExpensesTabPage';
