import type { PushMessage } from '@meanwhile/contract';
import type { PushGateway, ReceivedPush } from '@meanwhile/mobile/src/device/push';
import { devApi } from '../page/devServer';
import { isOnline } from './network';
import { raiseBanner } from './pushBanner';
import { thisPhone } from './thisPhone';

const pollMs = 1000;

async function collect(): Promise<PushMessage[]> {
  const token = thisPhone.read('pushToken');
  if (!token || !isOnline() || thisPhone.isOn('hold-push')) return [];
  // The panel already says when the server is down.
  return devApi.collectPushes(token).then(
    ({ items }) => items,
    () => [],
  );
}

function deliver(message: PushMessage, handler: (push: ReceivedPush) => void): void {
  console.info('Push received:', message.collapseKey);
  handler({ ...message, wasTapped: false });
  raiseBanner(message, () => handler({ ...message, wasTapped: true }));
}

export const push: PushGateway = {
  async register() {
    const token = thisPhone.read('pushToken') ?? crypto.randomUUID();
    thisPhone.write('pushToken', token);
    return token;
  },
  onMessage(handler) {
    const polling = setInterval(async () => {
      for (const message of await collect()) deliver(message, handler);
    }, pollMs);
    return () => clearInterval(polling);
  },
};
