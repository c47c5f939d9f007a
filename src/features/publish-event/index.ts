export { promptVerification } from './model/prompt-verification';
