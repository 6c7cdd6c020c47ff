import type { Tokens } from '@meanwhile/contract';
import type { Keystore } from '../device/storage';
import { failedWith, RequestFailed, toFailure, type Failure } from './failure';
import type { Transport } from './transport';

/** The only holder of tokens, shared by HTTP, uploads and the socket. */
export interface Credentials {
  /** Picks up the session in the keystore, and tells whether there is one. */
  restore(): Promise<boolean>;
  keep(tokens: Tokens): Promise<void>;
  forget(): Promise<void>;
  exist(): boolean;
  accessToken(): Promise<string>;
  /** Replaces a token that the server refused. Everyone who was refused shares one refresh. */
  renew(refused: string | undefined): Promise<string>;
  /** Runs a request with the access token. After a 401 it refreshes once, then signs out. */
  authorize<Answer>(request: (accessToken: string) => Promise<Answer>): Promise<Answer>;
}

interface Session {
  refreshToken: string;
  accessToken?: string;
  refreshing?: Promise<string>;
}

const signedOut = (): RequestFailed => new RequestFailed({ code: 'signed_out' });
const isTurnedAway = (error: unknown): boolean => failedWith(error, 'signed_out', 'account_banned');

export function createCredentials(
  send: Transport,
  keystore: Keystore,
  onEnded: (failure: Failure) => void,
): Credentials {
  // Compared after each wait, so that a late answer never touches the next person's session.
  let current: Session | null = null;

  async function endIfTurnedAway<Answer>(
    session: Session,
    request: Promise<Answer>,
  ): Promise<Answer> {
    try {
      return await request;
    } catch (error) {
      if (session === current && isTurnedAway(error)) onEnded(toFailure(error));
      throw error;
    }
  }

  async function refresh(session: Session): Promise<string> {
    const body = { refreshToken: session.refreshToken };
    const tokens = await endIfTurnedAway(session, send('refresh', { body }));
    if (session !== current) throw signedOut();
    Object.assign(session, tokens);
    await keystore.write(tokens.refreshToken);
    return tokens.accessToken;
  }

  async function renew(refused?: string): Promise<string> {
    const session = current;
    if (!session) throw signedOut();
    if (session.refreshing) return session.refreshing;
    if (session.accessToken && session.accessToken !== refused) return session.accessToken;
    session.refreshing = refresh(session).finally(() => (session.refreshing = undefined));
    return session.refreshing;
  }

  return {
    renew,
    accessToken: () => renew(),
    exist: () => current !== null,

    async restore() {
      const refreshToken = await keystore.read();
      current = refreshToken ? { refreshToken } : null;
      return current !== null;
    },

    async keep({ accessToken, refreshToken }) {
      await keystore.write(refreshToken);
      current = { accessToken, refreshToken };
    },

    async forget() {
      current = null;
      await keystore.clear();
    },

    async authorize(request) {
      const session = current;
      if (!session) throw signedOut();
      const token = await renew();
      const answer = await request(token).catch(async (error: unknown) => {
        if (session !== current || !isTurnedAway(error)) throw error;
        return endIfTurnedAway(session, request(await renew(token)));
      });
      if (session !== current) throw signedOut();
      return answer;
    },
  };
}
