import type { MessageContent } from '@/features/send-message';
import type { Message } from '@/shared/api';

export type ListKind = 'poll' | 'checklist';

/** A poll or a checklist before it is sent. A poll's `title` is its question. */
export interface ListDraft {
  kind: ListKind;
  title: string;
  items: { text: string; isDone?: boolean }[];
  multi?: boolean;
}

/** Blank items are omitted. */
export function buildListContent({ kind, title, items, multi = false }: ListDraft): MessageContent {
  const inputItems = items
    .map((item, index) => ({ ...item, id: String(index + 1), text: item.text.trim() }))
    .filter((item) => item.text);
  return kind === 'poll'
    ? { kind, body: '', payload: { question: title.trim(), options: inputItems, multi } }
    : { kind, body: title.trim(), payload: { items: inputItems } };
}

/** The text that Copy writes. A poll or a checklist is written in the format that paste reads. */
export function formatClipboardText(message: Message): string {
  if (message.kind === 'poll') {
    const { question, options } = message.payload;
    return [question, ...options.map((option) => `- ${option.text}`)].join('\n');
  }
  if (message.kind === 'checklist') {
    const lines = message.payload.items.map(
      (item) => `- [${item.doneBy ? 'x' : ' '}] ${item.text}`,
    );
    return [message.body, ...lines].join('\n').trim();
  }
  return message.body;
}
