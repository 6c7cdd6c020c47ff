import type { PushMessage, PushTopic } from '@meanwhile/contract';
import { hour, shifted } from '../../../adapters/clock';
import type { Job } from '../../../jobs/worker';
import type { Context } from '../../../server/context';
import { destinationOf } from '../kinds';
import { previewOf } from '../preview';
import { messagePushKind, notificationPushKind } from './queue';
import {
  findBurstEndingAt,
  findRecipient,
  findUnreadNotification,
  markPushed,
  type Burst,
} from './repository';
import { textsIn, type Texts, type Wording } from './texts';
import { topicOfKind } from './topics';

const pushesAtOnce = 16;
/** Older news is not worth a push. This also ends the tries when the gateway stays down. */
const freshForMs = hour;

async function push(
  ctx: Context,
  topic: PushTopic,
  envelope: Omit<PushMessage, keyof Wording>,
  word: (texts: Texts) => Wording,
): Promise<void> {
  const recipient = await findRecipient(ctx.db, envelope.recipientId, topic, ctx.clock.now());
  if (!recipient?.tokens.length) return;
  await ctx.push?.send(recipient.tokens, { ...envelope, ...word(textsIn(recipient.language)) });
}

function wordBurst({ senderName, byAgent, kind, body, count }: Burst, texts: Texts): Wording {
  const preview = previewOf(body) || texts.attachments[kind] || texts.newMessage;
  return {
    title: byAgent ? texts.badged(senderName) : senderName,
    body: count > 1 ? texts.andMore(preview, count - 1) : preview,
  };
}

const notificationPushJob: Job = {
  kind: notificationPushKind,
  concurrency: () => pushesAtOnce,

  async run(ctx, timer) {
    const now = ctx.clock.now();
    const since = shifted(now, -freshForMs);
    const notification = await findUnreadNotification(ctx.db, timer.subjectId, since, now);
    if (!notification) return;
    const { userId, kind, subjectId, actorName, postType } = notification;
    await push(
      ctx,
      topicOfKind[kind],
      {
        recipientId: userId,
        byAgent: kind === 'agent_reply',
        collapseKey: `${kind}:${subjectId}`,
        opens: destinationOf(notification),
      },
      (texts) => texts.notifications[kind](actorName, postType ?? 'post'),
    );
  },
};

const messagePushJob: Job = {
  kind: messagePushKind,
  concurrency: () => pushesAtOnce,

  async run(ctx, timer) {
    const since = shifted(ctx.clock.now(), -freshForMs);
    const burst = await findBurstEndingAt(ctx.db, timer.subjectId, since);
    if (!burst) return;
    const { userId, byAgent, conversationId: id } = burst;
    await push(
      ctx,
      'messages',
      {
        recipientId: userId,
        byAgent,
        collapseKey: `message:${id}`,
        opens: { kind: 'conversation', id },
      },
      (texts) => wordBurst(burst, texts),
    );
    await markPushed(ctx.db, burst);
  },
};

export const pushJobs = [notificationPushJob, messagePushJob];
