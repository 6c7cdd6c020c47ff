import type { Draft, ReplyRequest } from '../writing/types';
import { languagesOfCrisis, type CrisisLanguage } from './phrases';
import { crisisReplies } from './resources';

const allLanguages = Object.keys(crisisReplies) as CrisisLanguage[];

function refer(
  { briefing }: ReplyRequest,
  languages: CrisisLanguage[],
  referral: Draft['referral'],
): Draft {
  const [preferred] = briefing.personLanguage.split('-');
  const language = languages.find((one) => one === preferred) ?? languages[0] ?? 'en';
  return { text: crisisReplies[language], knowledgeIds: [], needsOwner: true, referral };
}

/** Needs no model, so it holds while the model is down. */
export function referralByPhrase(request: ReplyRequest): Draft | undefined {
  const languages = languagesOfCrisis(request.unanswered.map((turn) => turn.text).join('\n'));
  return languages.length > 0 ? refer(request, languages, 'phrase') : undefined;
}

export function referralByModel(request: ReplyRequest): Draft {
  return refer(request, allLanguages, 'model');
}
