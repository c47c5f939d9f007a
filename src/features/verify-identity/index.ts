export { formatAddress } from './model/address-input';
export { filterSupportedProviders, requestCredential } from './model/credential';
export { useAddressForm } from './model/use-address-form';
export { AddressFields } from './ui/AddressFields';
export { CodeScreen } from './ui/CodeScreen';
export { ProviderLogo } from './ui/ProviderLogo';
export { RequestErrorBanner } from './ui/RequestErrorBanner';
