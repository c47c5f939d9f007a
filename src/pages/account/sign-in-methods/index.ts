export { AddAddressPage } from './ui/AddAddressPage';
export { ConfirmAddressPage } from './ui/ConfirmAddressPage';
export { SignInMethodsPage } from './ui/SignInMethodsPage';
