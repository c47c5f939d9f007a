import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../src/context.ts';
import { users } from '../../src/db/tables/users.ts';
import { runTransaction } from '../../src/db/transaction.ts';
import { seedAccounts } from './accounts.ts';
import { seedChats } from './chats.ts';
import demo from './demo.json' with { type: 'json' };
import { seedEvents } from './events.ts';
import { seedExpenses } from './expenses.ts';
import { seedLocations } from './locations.ts';
import { seedMedia } from './media.ts';
import { seedPlans } from './plans.ts';
import { seedUsers } from './users.ts';

/** Adds the demo data, unless the database already has it. */
export function seedDemoData(context: ServerContext): Promise<void> {
  return runTransaction(context, async (context) => {
    const isSeeded = (await context.db.$count(users, eq(users.id, demo.users.mira.id))) > 0;
    if (isSeeded) return;

    await seedUsers(context);
    await seedEvents(context);
    await seedExpenses(context);
    await seedChats(context);
    await seedPlans(context);
    await seedLocations(context);
    await seedAccounts(context);
    await seedMedia(context);
  });
}
