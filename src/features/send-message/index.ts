export { getDraft, setDraft, useDraft } from './model/draft-store';
export {
  sendMessageOperation,
  sendTextMessage,
  useMessageEntries,
  type MessageEntry,
} from './model/send-message';
