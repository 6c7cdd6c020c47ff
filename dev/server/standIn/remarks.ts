import type { SceneLine } from '@meanwhile/backend/src/features/agents/writing/lines';
import { daysIn, dayWords, withDaysNamed } from './days';
import { details, type Detail } from './details';
import { anyOf, sentencesOf, simplify, termsOf, without } from './words';

const courtesies = {
  greeting: anyOf(`hi+, hey+a?, hello+, hiya, howdy, yo, hola, ola, bonjour, hallo, ciao,
    good (?:morning|afternoon|evening), ^morning`),
  howAreYou: anyOf(`how (?:are|r|have) (?:you|u|things)(?: doing| been)?(?: today)?(?=\\W*$),
    hows? (?:is )?it going, whats? up, sup, hope you (?:are )?(?:doing )?(?:well|good)`),
  whoAreYou: anyOf(`who (?:are you|is this|this|am i \\w+ (?:to|with)), what are you(?=\\W*$),
    (?:are you|r u|is this|is that|you|am i \\w+ (?:to|with)) (?:an? |the )?(?:real |actual )?(?:(?:chat|ro)?bot|ai|human|person|real|machine|automated)(?: or .*)?,
    is (?:this|that|it) (?:really |actually )?you(?=\\W*$), (?:are you|am i \\w+ (?:to|with)) (?:really )?you(?=\\W*$),
    (?:are )?you (?:there|around)(?=\\W*$), digital self`),
  thanks:
    anyOf(`(?:thanks?(?: you| u)?|thx|ty|cheers|gracias|merci|danke|obrigad[oa])(?: (?:so|very) much| a lot)?(?: for (?:the|your) \\w+)?,
    appreciate it`),
  praise: anyOf(`(?:love|adore|like) your \\w+(?: \\w+)?(?=\\W*$), (?:big|huge) fan,
    your \\w+ (?:is|are|looks?) (?:so |really )?(?:amazing|beautiful|great|lovely|gorgeous)`),
  farewell: anyOf(
    '(?:good)?bye, good ?night, take care, talk soon, have a (?:good|nice|great) \\w+',
  ),
};
export type Courtesy = keyof typeof courtesies;

/** One thing that a person said or asked. */
export interface Remark {
  courtesies: Courtesy[];
  isQuestion: boolean;
  asksCommitment: boolean;
  /** Next to nothing is left once the courtesies are taken out. */
  isEmpty: boolean;
  /** It leans on what came before, as "how much is it?" does. */
  isFollowUp: boolean;
  /** It names several things, as "mugs and bowls" does. */
  isList: boolean;
  terms: string[];
  detail?: Detail;
  days: number[];
}

const questionWord = 'whats?|whens?|wheres?|which|who|why|how';
const auxiliary = 'do|does|did|is|are|can|could|will|would|should|have you|any';
const opensQuestion = new RegExp(
  `^\\W*(?:(?:and|also|so|but) )?(?:${questionWord}|${auxiliary})\\b`,
);
const betweenQuestions = new RegExp(
  `(?:[,;]| and| &)\\s+(?:also )?(?=(?:${questionWord}|${auxiliary})\\b)`,
);
const asksIndirectly = anyOf(
  'wonder(?:ing)?, how (?:much|long|many), (?:do|can|are) (?:you|u), can i, (?:what|when|where) (?:is|are|do|time), tell me, (?:to|me) know, curious, interested in, looking for, info, details',
);
const assent =
  anyOf(`ok(?:ay)?, got it, great, cool, perfect, awesome, nice, lovely, brilliant, amazing, wow, lol,
  ha(?:ha)+, ah+, sounds good, makes sense, no worries, noted, helpful, will do`);
const commitment = anyOf(`
  (?:can|could|shall|should|may) (?:we|i) (?:please )?(?:meet|book|reserve|schedule|reschedule|borrow|order|call|talk|chat|come (?:by|over)|(?:drop|stop|swing) by|grab|pay (?:you )?later),
  (?:can|could|will|would) (?:you|u) (?:please )?(?:meet|book|reserve|hold|save|keep|lend|send|pay|give|call|come|join|confirm|refund|cancel|pick|help|make (?:it|me)|do (?:it|\\W?\\d+)|take \\W?\\d+|be (?:there|at|my)),
  (?:book|sign|count|put|pencil|save|lend|send|pay|call|meet|refund) (?:me|us),
  (?:like|love|want|need) to (?:book|reserve|order|buy|meet|cancel|come|join), i take,
  lets? (?:meet|do|go|grab|get|have), wanna (?!know)\\w+, (?:you|u) (?:want to|free|available|coming|up for),
  promise, a deal, see (?:you|u) (?:at|on|tomorrow|tonight)`);

function readRemark(clause: string, weekday: string): Remark {
  const found: Courtesy[] = [];
  let rest = clause;
  for (const [courtesy, pattern] of Object.entries(courtesies)) {
    if (pattern.test(rest)) found.push(courtesy as Courtesy);
    rest = without(rest, pattern);
  }
  const asksHow = /^\W*(?:how|where) /.test(rest);
  const asksCommitment = !asksHow && commitment.test(rest);
  rest = withDaysNamed(without(rest, assent), weekday);

  const detail = details.find(({ askedBy }) => askedBy.test(rest));
  const terms = termsOf(without(detail ? without(rest, detail.askedBy) : rest, dayWords));
  const words = rest.match(/\p{L}+/gu) ?? [];
  const isKeyword = words.length <= 2 && (terms.length > 0 || detail !== undefined);
  return {
    courtesies: found,
    isQuestion:
      isKeyword || [/[?؟]/, opensQuestion, asksIndirectly].some((sign) => sign.test(rest)),
    isList: /\b(?:and|or)\b/.test(rest),
    isEmpty: words.length < 2,
    asksCommitment,
    isFollowUp: terms.length === 0 && !/\b(?:you|your|u|ur)\b/.test(rest),
    terms,
    detail,
    days: daysIn(rest),
  };
}

/** To ask about the owner by name is to ask about "you". */
function addressed(text: string, ownerName: string): string {
  const names = simplify(ownerName).match(/\p{L}+/gu) ?? [];
  if (names.length === 0 || termsOf(names[0] ?? '').length === 0) return text;
  return text.replace(new RegExp(`\\b(?:${names.join(' ')}|${names[0]})\\b`, 'g'), 'you');
}

export function readRemarks(text: string, { ownerName, weekday }: SceneLine): Remark[] {
  return addressed(simplify(text), ownerName)
    .replace(/\bdo for (?:a living|work)\b|(?<=what (?:do|does) you )do(?=\W*$)/g, 'work')
    .split('\n')
    .flatMap(sentencesOf)
    .flatMap((sentence) => sentence.split(betweenQuestions))
    .map((clause) => readRemark(clause, weekday));
}
