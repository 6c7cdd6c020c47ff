import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { hour, minute, second, shifted, type Clock } from '../clock';

export const googleUrls = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
};

export interface GoogleSettings {
  packageName: string;
  /** The service account's. */
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
}

type Request = (method: 'GET' | 'POST', path: string) => Promise<Response>;

const scope = 'https://www.googleapis.com/auth/androidpublisher';
const timeoutMs = 10 * second;
const grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** Rejects unless Google answered 2xx. */
export async function textOf(response: Response): Promise<string> {
  const text = await response.text();
  if (!response.ok) throw new Error(`Google answered ${response.status}.`);
  return text;
}

export async function answerOf<Answer>(
  schema: z.ZodType<Answer>,
  response: Response,
): Promise<Answer> {
  return schema.parse(JSON.parse(await textOf(response)));
}

/** Calls what lies under the app's `purchases/`, as the service account. */
export function googlePurchasesApi(settings: GoogleSettings, clock: Clock): Request {
  const { packageName, email, privateKey, tokenUrl, apiUrl } = settings;
  let access: { token: string; renewAt: Date } | undefined;

  async function accessToken(): Promise<string> {
    const now = clock.now();
    if (access && now < access.renewAt) return access.token;

    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(shifted(now, hour))
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { access_token: token, expires_in: seconds } = await answerOf(grant, response);
    access = { token, renewAt: shifted(now, seconds * second - minute) };
    return token;
  }

  return async (method, path) => {
    const response = await fetch(`${apiUrl}/applications/${packageName}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${await accessToken()}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 401) access = undefined;
    return response;
  };
}
