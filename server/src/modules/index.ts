import type { ServerModule } from '../server-module.ts';
import { accessModule } from './access/index.ts';
import { accountsModule } from './accounts/index.ts';
import { assistantModule } from './assistant/index.ts';
import { authModule } from './auth/index.ts';
import { callsModule } from './calls/index.ts';
import { chatsModule } from './chats/index.ts';
import { eventsModule } from './events/index.ts';
import { expenseFilesModule } from './expense-files/index.ts';
import { expensesModule } from './expenses/index.ts';
import { geoModule } from './geo/index.ts';
import { groupsModule } from './groups/index.ts';
import { guestsModule } from './guests/index.ts';
import { healthModule } from './health/index.ts';
import { invitesModule } from './invites/index.ts';
import { locationsModule } from './locations/index.ts';
import { mediaModule } from './media/index.ts';
import { moderationModule } from './moderation/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { participantsModule } from './participants/index.ts';
import { plansModule } from './plans/index.ts';
import { receiptsModule } from './receipts/index.ts';
import { sosModule } from './sos/index.ts';
import { tripHistoryModule } from './trip-history/index.ts';
import { usersModule } from './users/index.ts';
import { verificationModule } from './verification/index.ts';

/** Every module, keyed by its OpenAPI tag. */
export const serverModules: Record<string, ServerModule> = {
  health: healthModule,
  access: accessModule,
  users: usersModule,
  geo: geoModule,
  auth: authModule,
  media: mediaModule,
  notifications: notificationsModule,
  chats: chatsModule,
  expenses: expensesModule,
  events: eventsModule,
  participants: participantsModule,
  invites: invitesModule,
  groups: groupsModule,
  assistant: assistantModule,
  verification: verificationModule,
  receipts: receiptsModule,
  plans: plansModule,
  locations: locationsModule,
  sos: sosModule,
  calls: callsModule,
  moderation: moderationModule,
  'expense-files': expenseFilesModule,
  'trip-history': tripHistoryModule,
  accounts: accountsModule,
  guests: guestsModule,
};
