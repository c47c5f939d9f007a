export { ExpenseFormPage } from './ui/ExpenseFormPage';
