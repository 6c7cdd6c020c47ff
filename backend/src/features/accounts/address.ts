import { domainToASCII } from 'node:url';
import { latinDigits, Refusal } from '@meanwhile/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

// Contacts apps wrap what they copy in invisible direction marks.
const invisible = /\p{Cf}/gu;
const phoneLike = /^[(\s]*\+?[\p{Nd}\p{Dash}\s()./]+$/u;
const shortestNationalNumber = 6;
const email = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\.[a-z][^.]+$/);

function refuse(code: 'address_invalid' | 'country_code_missing'): never {
  throw new Refusal(code, { field: 'address' });
}

function normalisePhone(typed: string): string {
  const digits = latinDigits(typed).replace(/\D/g, '');
  if (!typed.includes('+') && !digits.startsWith('00')) {
    refuse(digits.length < shortestNationalNumber ? 'address_invalid' : 'country_code_missing');
  }
  const phone = parsePhoneNumberFromString(`+${digits.replace(/^00/, '')}`);
  // Length alone is checked: new ranges of numbers open faster than the library learns of them.
  return phone?.isPossible() ? phone.number : refuse('address_invalid');
}

function normaliseEmail(typed: string): string {
  // Keyboards add a space after a full stop or a suggested word.
  const joined = typed.replace(/ *([@.]) */g, '$1');
  const ascii = joined.replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) => domainToASCII(domain));
  return email.safeParse(ascii).data ?? refuse('address_invalid');
}

/** The one spelling of an address: an email address in lower case, or a phone number in E.164. */
export function normaliseAddress(typed: string): string {
  const text = typed.normalize('NFKC').replace(invisible, '').trim().toLowerCase();
  return phoneLike.test(text) ? normalisePhone(text) : normaliseEmail(text);
}

export function isEmail(address: string): boolean {
  return address.includes('@');
}
