import { randomUUID } from 'node:crypto';
import { routes } from '@meanwhile/contract';
import { standInReceipt } from '@meanwhile/dev/server/standInStore';
import type { Input } from '../../support/caller';
import { activeAgent } from '../../support/activeAgent';
import type { Scene } from './scene';
import type { Name } from './walk';

/** What `:id` names, by the start of the path. The first match counts. */
const idKinds = {
  '/users/': 'user',
  '/agents/': 'agent',
  '/conversations/': 'conversation',
  '/messages/': 'message',
  '/posts/:id/takeover': 'comment',
  '/posts/': 'post',
  '/stories/': 'story',
  '/calls/': 'call',
  '/gifts/': 'gift',
  '/me/agent/knowledge/': 'note',
  '/me/agent/activity/': 'action',
  '/me/agent/greetings/': 'greeting',
  '/moderation/cases/': 'case',
  '/moderation/users/': 'user',
  '/moderation/agents/': 'agent',
};

function bodies({ ids, me, giftTypeId }: Scene): Partial<Record<Name, object[]>> {
  const text = 'Hello';
  const clientId = randomUUID();
  const address = 'someone@example.com';
  const account = { displayName: text, handle: me.user.handle, language: 'en', timeZone: 'UTC' };
  const note = { title: text, text, audience: 'public', endsOn: '2031-01-01' };
  const inChat = { conversationId: ids.conversation };
  const inCall = { callId: ids.call };
  return {
    requestCode: [{ address, language: 'es' }],
    signIn: [{ address, code: '123456' }],
    signUp: [{ signUpToken: text, birthDate: '2000-01-01', ...account }],
    refresh: [{ refreshToken: text }],
    updateMe: [{ ...account, bio: text, isAdultConfirmed: true }, { avatarUploadId: ids.upload }],
    deleteMe: [{ handle: 'not_my_handle' }],
    updateMyAgent: [
      { ...activeAgent, name: text, tagline: text, avoidTopics: [text], pricePerMessageCredits: 1 },
    ],
    addKnowledge: [
      { kind: 'note', ...note, actionId: ids.action },
      { kind: 'file', uploadId: ids.upload },
    ],
    updateKnowledge: [note],
    rehearse: [{ as: 'public', turns: [{ author: 'person', text }] }],
    chatWithAgent: [
      { clientId, body: text, price: 0 },
      { clientId, uploadId: ids.upload },
    ],
    rateAgent: [{ stars: 5 }],
    openConversation: [{ userId: ids.user }],
    transcribe: [{ uploadId: ids.upload }],
    createPost: [
      { clientId, type: 'post', text, audience: 'public', hiddenFrom: [ids.user] },
      { clientId, text, replyToId: ids.post },
      { clientId, uploadIds: [ids.upload] },
    ],
    updatePost: [{ isHighlight: true }],
    markNotificationsRead: [{ upTo: 1 }],
    registerPushToken: [{ token: text }],
    setNotificationChoice: [{ topic: 'gifts', isOn: false }],
    sendGift: [{ clientId, giftTypeId, targetKind: 'post', targetId: ids.comment }],
    addPurchase: [{ receipt: standInReceipt({ userId: me.id }) }],
    requestPayout: [{ clientId }],
    receiveAppleNotification: [{ signedPayload: text }],
    report: [
      { targetKind: 'post', targetId: ids.comment, reason: text, category: 'spam' },
      { targetKind: 'message', targetId: ids.message },
    ],
    decideCase: [{ action: 'dismiss', reason: text }],

    'message:send': [
      { clientId, ...inChat, kind: 'text', body: text },
      { clientId, ...inChat, kind: 'file', uploadId: ids.upload },
      { clientId, ...inChat, kind: 'location', lat: 1, lng: 1 },
    ],
    'message:read': [{ ...inChat, seq: 1 }],
    typing: [inChat],
    'call:invite': [{ calleeId: ids.user, mode: 'voice' }],
    'call:accept': [inCall],
    'call:decline': [inCall],
    'call:end': [inCall],
    'call:rejoin': [inCall],
    'call:signal': [{ ...inCall, signal: { type: 'offer', sdp: text, round: 1 } }],
  };
}

function queryOf(name: Name, { ids }: Scene) {
  const values = { q: 'a', cursor: '', after: ids.message, posterId: ids.upload };
  const fields = Object.keys(routes[name]?.query?.shape ?? {});
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function paramsOf(name: Name, { ids }: Scene) {
  const path: string = routes[name]?.path ?? '';
  const [, kind] = Object.entries(idKinds).find(([start]) => path.startsWith(start)) ?? [];
  const values = { id: ids[kind], kind: 'like' };
  return Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, values[key]]));
}

/** Well-formed requests, which the walk then spoils one value at a time. */
export function examplesOf(name: Name, scene: Scene): Input[] {
  const input = { params: paramsOf(name, scene), query: queryOf(name, scene) };
  const tabs = routes[name]?.query?.shape.tab?.unwrap().options;
  if (tabs) return tabs.map((tab) => ({ ...input, query: { ...input.query, tab } }));
  return bodies(scene)[name]?.map((body) => ({ ...input, body })) ?? [input];
}
