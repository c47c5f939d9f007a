export { useExpenseList } from './model/use-expense-list';
export { ExpenseList } from './ui/ExpenseList';
