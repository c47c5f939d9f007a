import {
  changeMessage,
  sendMessage,
  type MessageChange,
  type MessageContent,
} from '@/features/send-message';
import type { Message } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib/haptics';
import { showErrorToast } from '@/shared/lib/run-request';

/** Resolves to false, after a toast, if the outbox could not store the write. */
async function reportOutcome(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    triggerHaptic('impact');
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

export function submitMessage(chatId: string, content: MessageContent): Promise<boolean> {
  return reportOutcome(sendMessage(chatId, content));
}

export function submitChange(message: Message, change: MessageChange): Promise<boolean> {
  return reportOutcome(changeMessage(message, change));
}
