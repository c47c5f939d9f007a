export { filterSupportedProviders, requestCredential } from './model/credential';
export { ProviderLogo } from './ui/ProviderLogo';
