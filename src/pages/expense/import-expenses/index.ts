export { ImportExpensesPage } from './ui/ImportExpensesPage';
