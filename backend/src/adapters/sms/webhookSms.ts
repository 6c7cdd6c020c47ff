import { second } from '../clock';
import type { Sms } from './sms';

export interface SmsWebhookSettings {
  url: string;
  /** Sent as a bearer token. */
  key?: string;
}

const timeoutMs = 10 * second;

/** Posts `{to, text}` to the operator's own gateway. Any 2xx answer means that it was sent. */
export function webhookSms({ url, key }: SmsWebhookSettings): Sms {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(key && { authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS webhook answered ${response.status}.`);
    },
  };
}
