export { VerifyCodePage } from './ui/VerifyCodePage';
