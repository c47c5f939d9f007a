import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { event } from './event';
import { expense } from './expense';
import { media } from './media';
import { place } from './place';

/** English text by namespace. Each namespace's `errors` maps API error codes to sentences. */
export const en = { common, account, chat, event, expense, media, place };
