import type { ServerContext } from '../../src/context.ts';

export async function seedLocations(context: ServerContext): Promise<void> {
  void context;
}
