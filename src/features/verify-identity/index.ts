export { formatAddress } from './model/address-input';
export { filterSupportedProviders, requestCredential } from './model/credential';
export { AddressScreen } from './ui/AddressScreen';
export { CodeScreen } from './ui/CodeScreen';
export { RequestErrorBanner } from './ui/RequestErrorBanner';
