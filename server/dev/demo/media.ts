import type { ServerContext } from '../../src/context.ts';

export async function seedMedia(context: ServerContext): Promise<void> {
  void context;
}
