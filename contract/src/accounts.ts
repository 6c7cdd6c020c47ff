import { z } from 'zod';
import { because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import { person } from './people';
import type { Routes } from './route';

/** The signed-in person's own record. */
export const user = person.extend({
  bio: z.string(),
  birthDate: z.iso.date(),
  isAdultConfirmed: z.boolean(),
  language: z.string(),
  timeZone: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'banned', 'deleted']),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

const { min, max } = limits.handleLength;

const digit = /\p{Nd}/gu;

/** Keypads type the digits of the phone's own script. Unicode keeps each script's ten in a row. */
export function latinDigits(text: string): string {
  return text.replace(digit, (typed) => {
    const codePoint = Number(typed.codePointAt(0));
    let value = 0;
    while (String.fromCodePoint(codePoint - value - 1).match(digit)) value++;
    return String(value % 10);
  });
}

export const accountFields = {
  address: typedText(254, 'address_invalid').min(1, because('address_invalid')),
  code: z
    .string()
    .overwrite((code) => latinDigits(code).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${limits.codeLength}}$`), because('code_invalid')),
  birthDate: z.iso.date(because('birth_date_invalid')),
  handle: z
    .string()
    .overwrite((handle) => handle.trim().replace(/^@/, '').toLowerCase())
    .regex(new RegExp(`^[a-z0-9_]{${min},${max}}$`), because('handle_invalid')),
  displayName: typedText(limits.displayNameLength)
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .regex(/[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u, because('name_missing')),
  bio: typedText(limits.bioLength).overwrite((bio) => bio.replace(/\s+/g, ' ')),
  language: z.string().regex(/^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i),
  /** The phone sends it unasked, so one that the server does not know is ignored, not refused. */
  timeZone: z.string(),
};

const { address, code, birthDate, handle, displayName, language, timeZone } = accountFields;
const token = z.string().max(2000);

const tokens = z.object({ accessToken: token, refreshToken: token });
export type Tokens = z.infer<typeof tokens>;

const signedIn = tokens.extend({ user });
export type SignedIn = z.infer<typeof signedIn>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Sends a sign-in code to an email address or a phone number.',
    isPublic: true,
    body: z.object({ address, language: language.optional() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Trades a code for tokens or, for a new address, a sign-up token.',
    isPublic: true,
    body: z.object({ address, code }),
    answer: z.union([signedIn, z.object({ signUpToken: token })]),
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Creates an account and its draft Digital Self. Refuses anyone under 13.',
    isPublic: true,
    body: z.object({
      signUpToken: token,
      birthDate,
      handle,
      displayName,
      language: language.default('en'),
      timeZone: timeZone.default('UTC'),
    }),
    answer: signedIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for a new pair.',
    isPublic: true,
    body: z.object({ refreshToken: token }),
    answer: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Ends this session and its sockets.',
  },
  getMe: { method: 'GET', path: '/me', summary: 'Your account.', answer: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes your account.',
    body: z
      .object({
        handle,
        displayName,
        bio: accountFields.bio,
        language,
        timeZone,
        isAdultConfirmed: z.boolean(),
        avatarUploadId: id.nullable(),
      })
      .partial(),
    answer: user,
  },
} as const satisfies Routes;
