import { postToWebhook, type WebhookSettings } from '../webhook';
import type { Push } from './push';

export function webhookPush(settings: WebhookSettings): Push {
  return { send: (tokens, message) => postToWebhook('push', settings, { tokens, message }) };
}
