import type { TestPerson } from '../../support/person';
import { button, openChat } from './chat';
import { expect, type Phone, type World } from './fixtures';

declare global {
  interface Window {
    peers: RTCPeerConnection[];
  }
}

export const callScreen = (phone: Phone) => phone.getByRole('dialog', { name: /^Call with/ });
export const control = (phone: Phone, name: string) => phone.getByRole('switch', { name });

export const expectPhase = (phone: Phone, words: string) =>
  expect(callScreen(phone).getByText(words, { exact: true })).toBeVisible();

/** Robin, who follows Maya and has a conversation with her. */
export async function mayasFollower(world: World, account?: { displayName: string }) {
  const [robin, maya] = await Promise.all([world.signUp(account), world.person('maya')]);
  await robin.call('follow', { params: { id: maya.id } });
  await world.send(maya, robin, 'The mugs are out of the kiln. Call me and I’ll show you!');
  return { robin, maya };
}

/** Keeps hold of the page's connections, so that their bytes can be counted. */
function watchPeers(phone: Phone, iceTransportPolicy: RTCIceTransportPolicy) {
  return phone.evaluate(
    (policy) => {
      window.peers = [];
      const { setConfiguration } = RTCPeerConnection.prototype;
      RTCPeerConnection.prototype.setConfiguration = function (configuration) {
        window.peers.push(this);
        setConfiguration.call(this, { ...configuration, ...policy });
      };
    },
    { iceTransportPolicy },
  );
}

export function traffic(phone: Phone) {
  return phone.evaluate(async () => {
    const stats = [...((await window.peers.at(-1)?.getStats())?.values() ?? [])];
    const [audio = 0, video = 0] = ['audio', 'video'].map(
      (kind) =>
        stats.find((stat) => stat.type === 'inbound-rtp' && stat.kind === kind)?.bytesReceived,
    );
    const pairId = stats.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
    const candidateId = stats.find(({ id }) => id === pairId)?.localCandidateId;
    return { audio, video, route: stats.find(({ id }) => id === candidateId)?.candidateType };
  });
}

export async function expectSoundAndPicture(phone: Phone) {
  await expect(phone.getByRole('timer')).toBeVisible();
  const before = await traffic(phone);
  await expect.poll(async () => (await traffic(phone)).audio).toBeGreaterThan(before.audio + 500);
  await expect.poll(async () => (await traffic(phone)).video).toBeGreaterThan(before.video + 5000);
}

export async function startVideoCall(
  world: World,
  openPhone: (who: TestPerson) => Promise<Phone>,
  policy: RTCIceTransportPolicy = 'all',
) {
  const { robin, maya } = await mayasFollower(world);
  const [caller, callee] = await Promise.all([openPhone(robin), openPhone(maya)]);
  await Promise.all([watchPeers(caller, policy), watchPeers(callee, policy)]);
  await openChat(caller, maya.user.displayName);
  await button(caller, 'Video call').click();
  await button(callee, 'Accept').click();
  return { caller, callee };
}
