import { account } from './account';
import { call } from './call';
import { chat } from './chat';
import { common } from './common';
import { event } from './event';
import { expense } from './expense';
import { history } from './history';
import { location } from './location';
import { media } from './media';
import { notification } from './notification';
import { place } from './place';
import { plan } from './plan';
import { planner } from './planner';
import { sos } from './sos';
import { staff } from './staff';

/** English text by namespace. Each namespace's `errors` maps API error codes to sentences. */
export const en = {
  common,
  account,
  chat,
  event,
  expense,
  media,
  place,
  plan,
  planner,
  notification,
  sos,
  call,
  location,
  staff,
  history,
};
