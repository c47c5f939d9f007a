const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts `body` to a gateway, and throws unless the status is 2xx. */
export async function postJson(url: string, body: object, bearerToken?: string): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`gateway ${new URL(url).host} returned status ${response.status}`);
  }
}
