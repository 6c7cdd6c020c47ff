import type { Mail } from '@meanwhile/backend/src/adapters/mail/mail';
import type { Sms } from '@meanwhile/backend/src/adapters/sms/sms';
import { limits } from '@meanwhile/contract';
import type { SentCode } from '../devApi';

export type Inbox = Mail &
  Sms & {
    /** Newest first. Without an address, everyone's. */
    list(to?: string): SentCode[];
  };

const capacity = 10_000;
const codePattern = new RegExp(`\\b\\d{${limits.codeLength}}\\b`);

function comparable(address: string): string {
  return address.includes('@') ? address.trim().toLowerCase() : address.replace(/\D/g, '');
}

/** Stands in for both mail and SMS, and keeps the codes that they would have carried. */
export function createInbox(): Inbox {
  const codes: SentCode[] = [];
  return {
    async send({ to, text }: { to: string; text: string }) {
      const code = codePattern.exec(text)?.[0];
      if (code) codes.unshift({ to, code });
      codes.splice(capacity);
    },
    list: (to) =>
      codes
        .filter((sent) => !to || comparable(sent.to) === comparable(to))
        .slice(0, limits.pageSize),
  };
}
