import { z } from 'zod';

import type { MessageRow } from '../../db/tables/chats.ts';

const linesSchema = z.array(z.object({ text: z.string() })).default([]);
const payloadTextSchema = z.object({
  question: z.string().default(''),
  options: linesSchema,
  items: linesSchema,
});

/** Returns everything that the sender wrote, including the lines of a poll or a checklist. */
export function extractMessageText({
  body,
  payload,
}: Pick<MessageRow, 'body' | 'payload'>): string {
  const { question, options, items } = payloadTextSchema.parse(payload ?? {});
  const lines = [...options, ...items].map(({ text }) => text);
  return [body, question, ...lines].filter(Boolean).join('\n');
}
