import Constants from 'expo-constants';

const DEFAULT_API_PORT = '4000';

/** A development build without EXPO_PUBLIC_API_URL uses the computer that serves its bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
