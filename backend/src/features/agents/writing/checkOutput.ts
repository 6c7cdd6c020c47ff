import { ModelFailure } from '../../../adapters/model/modelFailure';
import type { Passage } from '../../knowledge/recall';
import { referralByModel } from '../crisis/referral';
import { echoesPrompt } from './echo';
import { fitMessage } from './fitMessage';
import { flagsSelfHarm, parseAnswer } from './parseAnswer';
import { mayStaySilent } from './silence';
import type { Draft, ReplyRequest } from './types';

/** Makes a draft of the model's whole output, or throws if a person should not see it. */
export function checkOutput(output: string, request: ReplyRequest, notes: Passage[]): Draft {
  const hasPersonWritten = request.setting?.kind !== 'greeting';
  if (hasPersonWritten && flagsSelfHarm(output)) return referralByModel(request);
  const { reply, noteNumbers, needsOwner } = parseAnswer(output);
  if (!reply) {
    if (!mayStaySilent(request)) throw new ModelFailure('The model left a message unanswered.');
    return { text: null, knowledgeIds: [], needsOwner };
  }
  if (echoesPrompt(reply, request, notes)) throw new ModelFailure('The model echoed its prompt.');

  const knowledgeIds = noteNumbers.flatMap((number) => notes[number - 1]?.knowledgeId ?? []);
  return {
    text: fitMessage(reply, request.setting),
    knowledgeIds: [...new Set(knowledgeIds)],
    needsOwner,
  };
}
