export { promptVerification } from './model/prompt-verification';
export { PublishBar } from './ui/PublishBar';
