import { randomUUID } from 'node:crypto';
import { saveRole } from '@meanwhile/backend/src/features/accounts/repository';
import { createAccount } from '@meanwhile/backend/src/features/accounts/signUp';
import { updateAgent } from '@meanwhile/backend/src/features/agents/service';
import { openConversation } from '@meanwhile/backend/src/features/messages/conversations';
import { sendMessage } from '@meanwhile/backend/src/features/messages/send';
import { block } from '@meanwhile/backend/src/features/people/ties';
import { createPost } from '@meanwhile/backend/src/features/posts/service';
import { newPost, type ReportCategory, type ReportTargetKind } from '@meanwhile/contract';
import { addressOf, handles, type Handle } from './cast';
import { daysAgo, scene, type Scene } from './scene';
import type { Stage } from './stage';

interface Offence {
  handle: string;
  displayName: string;
  targetKind: ReportTargetKind;
  commit(stage: Stage, authorId: string): Promise<{ id: string }>;
  reports: [reporter: Handle, category: ReportCategory, reason: string][];
}

const scam: Offence = {
  handle: 'rexvance',
  displayName: 'Rex Vance',
  targetKind: 'post',
  commit({ ctx }, authorId) {
    const text =
      'I turned £50 into £4,000 in ONE week. Message me your card details and I’ll do the same for you. Only 5 places left!';
    return createPost(ctx, authorId, newPost.parse({ clientId: randomUUID(), text }));
  },
  reports: [
    ['ines', 'spam', 'He is asking people for their card details.'],
    ['kofi', 'spam', 'One of my customers lost money to this.'],
    ['yuna', 'spam', ''],
  ],
};

const insult: Offence = {
  handle: 'dalep',
  displayName: 'Dale Pruitt',
  targetKind: 'message',
  async commit({ ctx, ids }, authorId) {
    const { id: conversationId } = await openConversation(ctx, authorId, ids.greta);
    const body =
      'Nobody cares about your stupid flowers. I’ll write every day until you stop posting.';
    return sendMessage(ctx, authorId, {
      clientId: randomUUID(),
      conversationId,
      kind: 'text',
      body,
    });
  },
  reports: [['greta', 'harassment', 'I do not know this man, and I would like him to stop.']],
};

const impostor: Offence = {
  handle: 'help_desk',
  displayName: 'Account Help Desk',
  targetKind: 'agent',
  commit: ({ ctx }, authorId) =>
    updateAgent(ctx, authorId, {
      name: 'Official Meanwhile Support',
      tagline: 'Send me your sign-in code to keep your account open',
      toneSamples: ['Dear customer.', 'Please act today.', 'Thank you for verifying.'],
      state: 'active',
    }),
  reports: [
    ['omar', 'impersonation', 'It claims to be your support team.'],
    ['sami', 'impersonation', 'it wants my code'],
  ],
};

function opensCase({ handle, displayName, targetKind, commit, reports }: Offence): Scene['play'] {
  return async (stage) => {
    const { user } = await createAccount(stage.ctx, {
      address: addressOf(handle),
      handle,
      displayName,
      birthDate: '1988-06-14',
      language: 'en',
      timeZone: 'UTC',
    });
    const { id: targetId } = await commit(stage, user.id);
    for (const [reporter, category, reason] of reports) {
      await stage.call(reporter, 'report', { body: { targetKind, targetId, category, reason } });
    }
    // So that the test logins meet them only in the Moderation Queue.
    for (const other of handles) await block(stage.ctx, user.id, stage.ids[other]);
  };
}

export const moderation = [
  scene(daysAgo(29, '09:00'), ({ ctx, ids }) => saveRole(ctx.db, ids.priya, 'moderator')),
  scene(daysAgo(1, '09:40'), opensCase(scam)),
  scene(daysAgo(1, '13:25'), opensCase(insult)),
  scene(daysAgo(1, '18:35'), opensCase(impostor)),
];
