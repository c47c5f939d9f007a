export { getPaymentKey, type Payment } from './model/payment';
export { ConfirmedPaymentRow } from './ui/ConfirmedPaymentRow';
export { PaymentCard } from './ui/PaymentCard';
