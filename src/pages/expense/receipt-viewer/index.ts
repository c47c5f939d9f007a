export { ReceiptViewerPage } from './ui/ReceiptViewerPage';
