import type { ServerContext } from '../../src/context.ts';

export async function seedPlans(context: ServerContext): Promise<void> {
  void context;
}
