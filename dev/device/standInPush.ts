import type { PushMessage } from '@meanwhile/contract';
import type { PushGateway } from '@meanwhile/mobile/src/device/push';
import type { DevApi } from '../devApi';
import type { Memo } from './memo';

const pollMs = 1000;
export const bannerShownForMs = 5000;

interface Host {
  devApi: Pick<DevApi, 'collectPushes'>;
  savedToken: Memo;
  isHeld?(): boolean;
  raiseBanner(message: PushMessage, onTap: () => void): void;
}

export function standInPush({ devApi, savedToken, isHeld, raiseBanner }: Host): PushGateway {
  // Hermes has no crypto.randomUUID.
  const firstToken = crypto.getRandomValues(new Uint32Array(4)).join('-');

  async function collect(): Promise<PushMessage[]> {
    const token = await savedToken.read();
    if (!token || isHeld?.()) return [];
    // The app already says when the server is out of reach.
    return devApi.collectPushes(token).then(
      ({ items }) => items,
      () => [],
    );
  }

  return {
    async register() {
      const token = (await savedToken.read()) ?? firstToken;
      await savedToken.write(token);
      return token;
    },
    onMessage(handler) {
      const polling = setInterval(async () => {
        for (const message of await collect()) {
          console.info('Push received:', message.collapseKey);
          handler({ ...message, wasTapped: false });
          raiseBanner(message, () => handler({ ...message, wasTapped: true }));
        }
      }, pollMs);
      return () => clearInterval(polling);
    },
  };
}
