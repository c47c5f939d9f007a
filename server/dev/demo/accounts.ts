import type { ServerContext } from '../../src/context.ts';

export async function seedAccounts(context: ServerContext): Promise<void> {
  void context;
}
