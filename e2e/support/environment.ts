export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Reads a variable that the Playwright config sets before the workers start. */
export function getRunVariable(name: 'E2E_API_URL' | 'E2E_DEMO_TOKENS' | 'PREVIEW_URL'): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set by the current Playwright config`);
  return value;
}

export function getApiUrl(): string {
  return getRunVariable('E2E_API_URL');
}

export function getPreviewUrl(): string {
  return new URL(getRunVariable('PREVIEW_URL')).origin;
}
