import { Refusal, type Rehearsal, type RehearsalReply } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { findSources } from './activity/repository';
import { findBriefing, historyLength, longestBurst, unnamedPerson } from './replies/briefing';
import { writeReply } from './writing/writeReply';

export async function rehearse(
  ctx: Context,
  ownerId: string,
  { as: closeness, turns }: Rehearsal,
): Promise<RehearsalReply> {
  const briefing = await findBriefing(ctx.db, { ownerId, personId: ownerId }, ctx.clock.now());
  const answered = turns.findLastIndex((turn) => turn.author === 'agent') + 1;

  const draft = await writeReply(ctx, {
    briefing: { ...briefing, closeness, personName: unnamedPerson },
    history: turns.slice(0, answered).slice(-historyLength),
    unanswered: turns.slice(answered).slice(-longestBurst),
  }).catch((err: unknown) => {
    ctx.log.warn({ err }, 'the model gave no reply');
    throw new Refusal('model_unavailable');
  });
  const sources = await findSources(ctx.db, draft.knowledgeIds);
  return {
    reply: draft.text,
    sources,
    needsYou: draft.needsOwner,
    isReferral: Boolean(draft.referral),
  };
}
