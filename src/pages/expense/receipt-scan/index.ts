export { ReceiptScanPage } from './ui/ReceiptScanPage';
