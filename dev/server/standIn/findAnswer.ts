import type { Fact } from './facts';
import type { Remark } from './remarks';
import { simplify, termsOf } from './words';

interface Finding {
  facts: Fact[];
  /** False when the facts bear on the question, but may not settle it. */
  isSure: boolean;
}

const nothing: Finding = { facts: [], isSure: false };
const sureCoverage = 0.8;
const relatedCoverage = 0.5;
const mostFacts = 4;
const mostNotes = 2;
// To share only these says nothing of the subject: "bring my dog" is not "bring a towel".
const vagueTerms = termsOf(
  'bring sell favourite name start time number password work free day people class',
);

function coverage(fact: Fact, terms: string[]): number {
  const known = terms.filter(
    (term) => fact.terms.includes(term) || fact.impliedTerms.includes(term),
  );
  return terms.length === 0 ? 1 : known.length / terms.length;
}

function bearsOn(fact: Fact, terms: string[]): boolean {
  const telling = terms.filter((term) => !vagueTerms.includes(term));
  return coverage(fact, terms) >= relatedCoverage && coverage(fact, telling) > 0;
}

function givesWhatIsAsked(fact: Fact, { detail, days }: Remark): boolean {
  if (detail) return fact.details.includes(detail);
  return (
    days.length === 0 || fact.days.length > 0 || days.some((day) => fact.titleDays.includes(day))
  );
}

/** Narrows the facts to those that do best on each measure in turn. */
function best(facts: Fact[], measures: ((fact: Fact) => number)[]): Fact[] {
  return measures.reduce((left, measure) => {
    const top = Math.max(...left.map(measure));
    return left.filter((fact) => measure(fact) === top);
  }, facts);
}

function fewOf(facts: Fact[]): Fact[] {
  const notes = [...new Set(facts.map((fact) => fact.note))].slice(0, mostNotes);
  return facts.filter((fact) => notes.includes(fact.note)).slice(0, mostFacts);
}

/** One sentence names the subject, and the only one of its note with such a detail may be about it. */
function findNearby(facts: Fact[], question: Remark): Finding {
  const subject = facts.find((fact) => coverage(fact, question.terms) === 1);
  const nearby = facts.filter(
    (fact) => fact.note === subject?.note && givesWhatIsAsked(fact, question),
  );
  return subject && nearby.length === 1 ? { facts: [subject, ...nearby], isSure: false } : nothing;
}

function search(facts: Fact[], question: Remark, topic: string[]): Finding {
  const { terms, days, detail } = question;
  const namesDay = (fact: Fact): boolean => days.some((day) => fact.days.includes(day));
  const isPlain = (fact: Fact): boolean => detail?.givenBy[0]?.test(simplify(fact.text)) ?? false;
  const isOnlyADay = terms.length === 0 && !detail;
  const candidates = facts
    .filter((fact) => givesWhatIsAsked(fact, question) && bearsOn(fact, terms))
    .filter((fact) => !isOnlyADay || namesDay(fact));
  const found = best(candidates, [
    (fact) => coverage(fact, terms),
    (fact) => Number(namesDay(fact)),
    (fact) => terms.filter((term) => fact.terms.includes(term)).length,
    (fact) => Number(terms.some((term) => fact.titleTerms.includes(term))),
    (fact) => Number(terms.length === 0 && isPlain(fact)),
    (fact) => coverage(fact, topic),
  ]);
  const [first] = found;
  if (!first) return terms.length > 0 ? findNearby(facts, question) : nothing;

  const chosen = fewOf(found);
  const isCovered =
    coverage(first, terms) >= sureCoverage ||
    (question.isList && terms.every((term) => chosen.some((fact) => fact.terms.includes(term))));
  // Many loose matches mean that only a common word was shared.
  if (!isCovered && found.length > mostNotes) return nothing;
  const isGuess = terms.length === 0 && (!isPlain(first) || chosen.length < found.length);
  return { facts: chosen, isSure: isCovered && !isGuess };
}

/** `topic` holds the terms of what was last spoken of. */
export function findAnswer(facts: Fact[], remark: Remark, topic: string[]): Finding {
  if (remark.terms.length === 0 && !remark.detail && remark.days.length === 0) return nothing;
  if (!remark.isFollowUp || topic.length === 0) return search(facts, remark, topic);

  const onTopic = search(facts, { ...remark, terms: topic }, topic);
  const isTopicKnown = facts.some((fact) => coverage(fact, topic) === 1);
  if (onTopic.facts.length > 0 || !isTopicKnown) return onTopic;
  const { facts: others } = search(facts, remark, topic);
  return others.length === 1 ? { facts: others, isSure: false } : nothing;
}
