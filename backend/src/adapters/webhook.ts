import { second } from './clock';

export interface WebhookSettings {
  url: string;
  /** Sent as a bearer token. */
  key?: string;
}

const timeoutMs = 10 * second;

/** Posts JSON to a gateway of the operator's own, and rejects unless it answers 2xx. */
export async function postToWebhook(
  name: string,
  { url, key }: WebhookSettings,
  body: object,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(key && { authorization: `Bearer ${key}` }),
    },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The ${name} webhook answered ${response.status}.`);
}
