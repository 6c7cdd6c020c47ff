import type { Context } from '../../../server/context';
import { recall } from '../../knowledge/recall';
import { referralByPhrase } from '../crisis/referral';
import { checkOutput } from './checkOutput';
import { outlinePrompt } from './outline';
import { buildPrompt, notesThatFit } from './prompt';
import type { Draft, ReplyRequest } from './types';

/** Rejects if the model fails or its output is unusable. Never call it inside a transaction. */
export async function writeReply(
  ctx: Context,
  request: ReplyRequest,
  signal?: AbortSignal,
): Promise<Draft> {
  const referral = referralByPhrase(request);
  if (referral) return referral;

  const model = ctx.models.chat;
  const outline = outlinePrompt(request, model.contextTokens);
  const passages = await recall(ctx, {
    agentId: request.briefing.agentId,
    closeness: request.briefing.closeness,
    today: request.briefing.today,
    thread: request.history.map((turn) => turn.text),
    question: request.unanswered.map((turn) => turn.text).join('\n'),
    fits: (items) => notesThatFit(outline, items).length === items.length,
  });
  const { chat, notes } = buildPrompt(outline, passages);

  const draft = checkOutput(await model.complete({ ...chat, signal }), request, notes);
  if (draft.referral) return draft;
  return {
    ...draft,
    promptKnowledgeIds: [...new Set(notes.map((note) => note.knowledgeId))],
    needsOwner:
      draft.needsOwner || outline.isShortened || request.unanswered.some((turn) => turn.unseen),
  };
}
