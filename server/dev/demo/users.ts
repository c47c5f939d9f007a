import type { ServerContext } from '../../src/context.ts';
import { users } from '../../src/db/tables/users.ts';
import demo from './demo.json' with { type: 'json' };

const MUNICH = { label: 'Munich', lat: 48.1374, lng: 11.5755 };

export async function seedUsers(context: ServerContext): Promise<void> {
  await context.db.insert(users).values(
    Object.values(demo.users).map(({ id, displayName, email }) => ({
      id,
      displayName,
      email,
      homeCity: MUNICH.label,
      homePlace: MUNICH,
      verification: id === demo.users.mira.id ? ('verified' as const) : ('none' as const),
      isStaff: id === demo.users.staff.id,
    })),
  );
}
