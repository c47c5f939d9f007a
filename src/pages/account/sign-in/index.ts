export { SignInAddressPage } from './ui/SignInAddressPage';
export { SignInPage } from './ui/SignInPage';
