export { formatAddress } from './model/address-input';
export { useAddressForm } from './model/use-address-form';
export { AddressFields } from './ui/AddressFields';
export { CodeScreen } from './ui/CodeScreen';
export { RequestErrorBanner } from './ui/RequestErrorBanner';
