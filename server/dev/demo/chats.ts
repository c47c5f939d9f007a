import type { ServerContext } from '../../src/context.ts';

export async function seedChats(context: ServerContext): Promise<void> {
  void context;
}
