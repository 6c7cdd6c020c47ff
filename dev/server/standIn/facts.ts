import type { NoteLine } from '@meanwhile/backend/src/features/agents/writing/lines';
import { daysIn } from './days';
import { clockTime, details, type Detail } from './details';
import { sentencesOf, simplify, termsOf } from './words';

/** One sentence of a note. */
export interface Fact {
  note: number;
  text: string;
  /** The earlier sentence without which this one's "it" or "yes" would be unclear. */
  leadIn?: string;
  terms: string[];
  titleTerms: string[];
  /** From the title, a heading, or the sentence that this one goes on from. */
  impliedTerms: string[];
  details: Detail[];
  days: number[];
  titleDays: number[];
}

const listMark = /^\s*(?:[-*•#]+|\d+[.)]|[QA]:)\s+/;
const goesOn =
  /^(?:it|its|they|this|that|these|each|both|he|she|costs?|prices?|tickets?|starts?|doors|takes|lasts|runs|back|max|up to|from|every)\b|^[\p{Sc}\d]/iu;
const leansBack = /^(?:it|its|they|that|these|both|he|she|yes|yep|nope)\b|^no[,.!]/i;
const qualifies = /^(?:but|however|except|only|otherwise|unless|not)\b/i;
const bareAnswer = /^(?:yes|yep|no|nope|sure|of course|sadly not)\W*$/i;
const secret = /\b(?:don['’]?t|do not|never) (?:tell|share|mention|reveal|say|give out)\b/i;
const direction =
  /^(?:(?:if|when) .{1,80}?\basks?\b.{0,80}?,? (?:just )?(?:tell them|say)|tell (?:people|them|everyone))(?: that| to)?[:,]? /i;

const unspokenWords: [RegExp, string][] = [
  [/\w@\w+\./, 'email address'],
  [/\d[\d ()-]{7,}\d/, 'phone number'],
  [/https?:|www\.|(?<![@\w])\w+\.(?:com|org|net|io|co|shop|example)\b/, 'website site link online'],
  [/\b(?:cash|by card|credit cards?|paypal|venmo|bank transfer)\b/, 'payment method option'],
  [/\b(?<!gift )cards?\b/, 'credit debit'],
  [
    /\bback (?:on|in|by)\b|\b(?:away|off|holiday|vacation|i (?:am )?in)\b.* (?:until|till)\b/,
    'back away',
  ],
  [/\b(?:dogs?|cats?)\b/, 'pet'],
  [/\b(?:provided|welcome|allowed)\b/, 'bring'],
  [/^(?:(?:i|we) (?:am |are )?)?(?:open|closed)\b/, 'shop store studio office place'],
  [clockTime, 'start time'],
  [/\p{Sc}|\bprice\b[^:;]*: ?\d/u, 'sell'],
  [/\bspeaks?\b/, 'language'],
];

/** Keeps a sentence with the exception or the bare "yes" that it would mislead without. */
function statementsOf(line: string): string[] {
  const statements: string[] = [];
  for (const sentence of sentencesOf(line.replace(listMark, ''))) {
    const last = statements.at(-1);
    const text = sentence.replace(listMark, '');
    const belongs = last && !last.endsWith('?') && (qualifies.test(text) || bareAnswer.test(last));
    statements.push(belongs ? `${statements.pop()} ${text}` : text);
  }
  return statements;
}

function toFact(
  note: number,
  text: string,
  impliedTerms: string[],
): Omit<Fact, 'titleTerms' | 'titleDays'> {
  const simple = simplify(text);
  const unspoken = unspokenWords.flatMap(([sign, words]) => (sign.test(simple) ? words : []));
  return {
    note,
    text: text.replace(direction, ''),
    terms: termsOf([text, ...unspoken].join(' ')),
    impliedTerms,
    details: details.filter(({ givenBy }) =>
      givenBy.some((sign) => sign.test(simple) || sign.test(text)),
    ),
    days: daysIn(simple),
  };
}

export function factsOf({ note, title, text }: NoteLine): Fact[] {
  const isNamedByOwner = !text.replace(/\s+/g, ' ').startsWith(title.replace(/…$/, ''));
  const titleTerms = isNamedByOwner || title.split(' ').length <= 2 ? termsOf(title) : [];
  const titleDays = isNamedByOwner ? daysIn(simplify(title)) : [];
  const facts: Fact[] = [];
  for (const paragraph of text.split(/\n\s*\n/)) {
    let heading: string[] = [];
    let subject = '';
    for (const statement of paragraph.split('\n').flatMap(statementsOf)) {
      if (/[:?？]$/.test(statement)) {
        [heading, subject] = [termsOf(statement), statement];
      } else if (!secret.test(statement)) {
        const leadIn = leansBack.test(statement) ? subject : undefined;
        if (!goesOn.test(statement)) subject = statement;
        const implied = [...titleTerms, ...heading, ...termsOf(subject)];
        facts.push({ ...toFact(note, statement, implied), titleTerms, titleDays, leadIn });
      }
    }
  }
  return facts;
}
