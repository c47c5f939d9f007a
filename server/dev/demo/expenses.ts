import type { ServerContext } from '../../src/context.ts';

export async function seedExpenses(context: ServerContext): Promise<void> {
  void context;
}
