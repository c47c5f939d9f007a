import type { ServerModule } from '../server-module.ts';
import { accessModule } from './access/index.ts';
import { authModule } from './auth/index.ts';
import { chatsModule } from './chats/index.ts';
import { eventsModule } from './events/index.ts';
import { expensesModule } from './expenses/index.ts';
import { geoModule } from './geo/index.ts';
import { healthModule } from './health/index.ts';
import { invitesModule } from './invites/index.ts';
import { mediaModule } from './media/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { participantsModule } from './participants/index.ts';
import { usersModule } from './users/index.ts';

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
};
