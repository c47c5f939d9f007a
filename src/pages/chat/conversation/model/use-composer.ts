import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraft, setDraft, useDraft, type MessageContent } from '@/features/send-message';
import { getDevice } from '@/shared/device';
import { showToast } from '@/shared/ui';

import { submitMessage } from './chat-writes';
import { buildListContent, type ListDraft } from './list-draft';
import { ITEM_COUNT_LIMITS } from './message-limits';
import { findInsertion, parsePastedList } from './parse-paste';

interface ComposerModel {
  draft: string;
  /** Set while the user chooses between sending a paste as a list and keeping it as text. */
  pastedList: ListDraft | undefined;
  changeDraft(text: string): void;
  pasteClipboard(): Promise<void>;
  keepPasteAsText(): void;
  /** Sends the pasted list if there is one, and otherwise the text. */
  sendDraft(): Promise<void>;
}

/** A paste is always part of the draft too, so leaving the chat during its preview loses nothing. */
export function useComposer(chatId: string): ComposerModel {
  const { t } = useTranslation('chat');
  const draft = useDraft(chatId);
  const [paste, setPaste] = useState<{ list: ListDraft; remainingText: string }>();

  function changeDraft(text: string): void {
    const { insertedText, remainingText } = findInsertion(getDraft(chatId), text);
    const list = parsePastedList(insertedText);
    setDraft(chatId, text);
    if (!list) return;

    const limit = ITEM_COUNT_LIMITS[list.kind].max;
    if (list.items.length > limit) showToast(t(`${list.kind}.pasteTooLong`, { limit }));
    else setPaste({ list, remainingText });
  }

  async function pasteClipboard(): Promise<void> {
    const text = await getDevice()
      .clipboard.readText()
      .catch(() => '');
    if (text) changeDraft(getDraft(chatId) + text);
    else showToast(t('composer.clipboardEmpty'));
  }

  async function sendDraft(): Promise<void> {
    // The store has already changed if this is a second press before the next render.
    if (getDraft(chatId) !== draft) return;
    const content: MessageContent = paste
      ? buildListContent(paste.list)
      : { kind: 'text', body: draft.trim() };
    setDraft(chatId, paste?.remainingText ?? '');
    setPaste(undefined);
    if (!(await submitMessage(chatId, content))) setDraft(chatId, draft);
  }

  return {
    draft,
    pastedList: paste?.list,
    changeDraft,
    pasteClipboard,
    keepPasteAsText: () => setPaste(undefined),
    sendDraft,
  };
}
