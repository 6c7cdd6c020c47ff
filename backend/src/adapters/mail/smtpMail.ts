import { createTransport } from 'nodemailer';
import { second } from '../clock';
import type { Mail } from './mail';

interface SmtpSettings {
  /** `smtp://` or `smtps://`, with the user and password if the server wants them. */
  url: string;
  from: string;
}

// Someone is waiting at the sign-in screen, and nodemailer's own timeouts run to minutes.
const timeoutMs = 10 * second;

export function smtpMail({ url, from }: SmtpSettings): Mail {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
