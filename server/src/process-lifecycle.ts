import { ConfigError } from './config.ts';

interface Closable {
  close(): Promise<void>;
}

/** Runs an entry point, and closes what it started on SIGINT or SIGTERM. */
export async function runUntilSignal(start: () => Promise<Closable>): Promise<void> {
  try {
    const server = await start();
    await new Promise((resolve) => {
      process.on('SIGINT', resolve);
      process.on('SIGTERM', resolve);
    });
    await server.close();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
