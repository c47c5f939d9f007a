import type { Example } from '../example.ts';
import { accountExamples } from './accounts.ts';
import { authExamples } from './auth.ts';
import { callExamples } from './calls.ts';
import { chatExamples } from './chats.ts';
import { eventExamples } from './events.ts';
import { expenseExamples } from './expenses.ts';
import { geoExamples } from './geo.ts';
import { groupExamples } from './groups.ts';
import { inviteExamples } from './invites.ts';
import { locationExamples } from './locations.ts';
import { mediaExamples } from './media.ts';
import { participantExamples } from './participants.ts';
import { settlementExamples } from './settlements.ts';
import { staffExamples } from './staff.ts';
import { tripHistoryExamples } from './trip-history.ts';

export const examples: Example[] = [
  ...authExamples,
  ...accountExamples,
  ...staffExamples,
  ...geoExamples,
  ...eventExamples,
  ...participantExamples,
  ...inviteExamples,
  ...groupExamples,
  ...chatExamples,
  ...mediaExamples,
  ...expenseExamples,
  ...settlementExamples,
  ...locationExamples,
  ...tripHistoryExamples,
  ...callExamples,
];
