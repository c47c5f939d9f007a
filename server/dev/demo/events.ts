import type { ServerContext } from '../../src/context.ts';

export async function seedEvents(context: ServerContext): Promise<void> {
  void context;
}
