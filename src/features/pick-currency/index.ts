export { CurrencySheet } from './ui/CurrencySheet';
