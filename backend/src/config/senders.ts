import { z } from 'zod';
import { smtpMail } from '../adapters/mail/smtpMail';
import type { Sms } from '../adapters/sms/sms';
import { webhookSms } from '../adapters/sms/webhookSms';
import type { Dependencies } from '../server/context';
import { readSettings, urlOf, type Environment } from './environment';

export const senderSettings = z.object({
  SMTP_URL: urlOf('smtps', 'smtp'),
  MAIL_FROM: z.string('the email address that sign-in codes come from').includes('@'),
  SMS_WEBHOOK_URL: urlOf('https', 'http').optional(),
  SMS_WEBHOOK_KEY: z.string().optional(),
});

const noSms: Sms = { send: () => Promise.reject(new Error('SMS_WEBHOOK_URL is not set.')) };

export function sendersFromEnvironment(env: Environment): Pick<Dependencies, 'mail' | 'sms'> {
  const { SMTP_URL, MAIL_FROM, SMS_WEBHOOK_URL, SMS_WEBHOOK_KEY } = readSettings(
    senderSettings,
    env,
  );
  return {
    mail: smtpMail({ url: SMTP_URL, from: MAIL_FROM }),
    sms: SMS_WEBHOOK_URL ? webhookSms({ url: SMS_WEBHOOK_URL, key: SMS_WEBHOOK_KEY }) : noSms,
  };
}
