import { isRefusalCode, type RefusalCode } from '@meanwhile/contract';
import { z } from 'zod';

/** Why something did not work, as plain data that the store can hold. */
export interface Failure {
  /** `unexpected` covers faults in the app, and refusals that are newer than it is. */
  code: RefusalCode | 'unreachable' | 'file_not_kept' | 'unexpected';
  /** The server's own words, if it gave any. */
  message?: string;
  field?: string;
  /** Why the account was banned, in the moderator's words. */
  reason?: string;
}

/** What the HTTP client and the socket throw. */
export class RequestFailed extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message ?? failure.code);
    this.failure = failure;
  }
}

const reason = z.object({
  code: z.string(),
  message: z.string().optional(),
  field: z.string().optional(),
  reason: z.string().optional(),
});
const refusalAnswer = z.object({ error: reason });

export function toFailure(error: unknown): Failure {
  if (error instanceof RequestFailed) return error.failure;
  const { data } = reason.safeParse(error);
  if (!data || error instanceof Error) return { code: 'unexpected' };
  const { code } = data;
  const isKnown = isRefusalCode(code) || code === 'unreachable' || code === 'file_not_kept';
  return { ...data, code: isKnown ? code : 'unexpected' };
}

export function unreachable(): RequestFailed {
  return new RequestFailed({ code: 'unreachable' });
}

/** An answer that holds no refusal came from something in between, such as a proxy. */
export function refusalIn(answer: unknown): RequestFailed {
  const { data } = refusalAnswer.safeParse(answer);
  return data ? new RequestFailed(toFailure(data.error)) : unreachable();
}

export function failedWith(error: unknown, ...codes: Failure['code'][]): boolean {
  return codes.includes(toFailure(error).code);
}

export const TRY_AGAIN_MS = 3000;

/** Whether a queued write should wait and go again, since the server did not judge it. */
export function mayPass(error: unknown): boolean {
  return failedWith(
    error,
    'unreachable',
    'server_error',
    'storage_unavailable',
    'rate_limited',
    'signed_out',
  );
}
