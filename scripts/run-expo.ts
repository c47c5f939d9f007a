import { execFileSync } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops Expo's CLI from calling online services. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface ExpoOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs an Expo CLI command to completion, and throws if it fails. */
export function runExpo(commandArguments: string[], { cwd, env }: ExpoOptions = {}): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', ...env },
    stdio: 'inherit',
  });
}
