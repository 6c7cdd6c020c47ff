import { postToWebhook, type WebhookSettings } from '../webhook';
import type { Sms } from './sms';

export function webhookSms(settings: WebhookSettings): Sms {
  return { send: ({ to, text }) => postToWebhook('SMS', settings, { to, text }) };
}
