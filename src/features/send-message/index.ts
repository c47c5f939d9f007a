export {
  changeMessage,
  changeMessageOperation,
  useChangeEntries,
  type ChangeEntry,
} from './model/change-message';
export { getDraft, setDraft, useDraft } from './model/draft-store';
export { applyMessageChange, type MessageChange } from './model/message-change';
export { buildPendingMessage } from './model/pending-message';
export {
  sendMessage,
  sendMessageOperation,
  useMessageEntries,
  type MessageContent,
  type MessageEntry,
} from './model/send-message';
export { withdrawMessageOperation } from './model/withdraw-message';
