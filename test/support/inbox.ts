import type { Mail } from '@meanwhile/backend/src/adapters/mail/mail';
import type { Sms } from '@meanwhile/backend/src/adapters/sms/sms';
import { limits } from '@meanwhile/contract';

interface Delivery {
  by: 'mail' | 'sms';
  to: string;
  subject?: string;
  text: string;
}

const codePattern = new RegExp(`\\b\\d{${limits.codeLength}}\\b`);

/** Receives the server's mail and SMS. */
export class Inbox {
  /** Oldest first. */
  readonly items: Delivery[] = [];
  readonly mail: Mail = { send: async (mail) => void this.items.push({ by: 'mail', ...mail }) };
  readonly sms: Sms = { send: async (sms) => void this.items.push({ by: 'sms', ...sms }) };

  /** The newest code that was sent to an address. */
  codeFor(address: string): string {
    const code = this.items.findLast((item) => item.to === address)?.text.match(codePattern)?.[0];
    if (!code) throw new Error(`No code was sent to ${address}.`);
    return code;
  }
}
