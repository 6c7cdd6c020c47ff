import { z } from 'zod';
import { smtpMail } from '../adapters/mail/smtpMail';
import { webhookPush } from '../adapters/push/webhookPush';
import type { Sms } from '../adapters/sms/sms';
import { webhookSms } from '../adapters/sms/webhookSms';
import type { Dependencies } from '../server/context';
import { readSettings, urlOf, type Environment } from './environment';

export const senderSettings = z.object({
  SMTP_URL: urlOf('smtps', 'smtp'),
  MAIL_FROM: z.string('the email address that sign-in codes come from').includes('@'),
  SMS_WEBHOOK_URL: urlOf('https', 'http').optional(),
  SMS_WEBHOOK_KEY: z.string().optional(),
  PUSH_WEBHOOK_URL: urlOf('https', 'http').optional(),
  PUSH_WEBHOOK_KEY: z.string().optional(),
});

const noSms: Sms = { send: () => Promise.reject(new Error('SMS_WEBHOOK_URL is not set.')) };

export function sendersFromEnvironment(
  env: Environment,
): Pick<Dependencies, 'mail' | 'sms' | 'push'> {
  const {
    SMTP_URL,
    MAIL_FROM,
    SMS_WEBHOOK_URL,
    SMS_WEBHOOK_KEY,
    PUSH_WEBHOOK_URL,
    PUSH_WEBHOOK_KEY,
  } = readSettings(senderSettings, env);
  return {
    mail: smtpMail({ url: SMTP_URL, from: MAIL_FROM }),
    sms: SMS_WEBHOOK_URL ? webhookSms({ url: SMS_WEBHOOK_URL, key: SMS_WEBHOOK_KEY }) : noSms,
    push: PUSH_WEBHOOK_URL
      ? webhookPush({ url: PUSH_WEBHOOK_URL, key: PUSH_WEBHOOK_KEY })
      : undefined,
  };
}
