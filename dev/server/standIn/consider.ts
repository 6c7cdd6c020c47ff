import { factsOf, type Fact } from './facts';
import { findAnswer } from './findAnswer';
import type { Situation } from './readPrompt';
import { readRemarks, type Courtesy, type Remark } from './remarks';
import { findTaughtNote } from './taught';
import { termsOf } from './words';

/** What there is to say to a burst of messages. */
export interface Points {
  courtesies: Set<Courtesy>;
  answers: Fact[];
  /** These bear on a question that the owner still has to settle. */
  related: Fact[];
  /** The weightiest thing that is left for the owner. */
  leftOver?: (typeof leftOvers)[number];
}

const leftOvers = ['avoided', 'commitment', 'question', 'message'] as const;
const mostFacts = 8;

function needsAnswer(remark: Remark, isAlone: boolean): boolean {
  const { terms, days, detail, asksCommitment, isQuestion, courtesies } = remark;
  if (terms.length > 0 || days.length > 0 || detail || asksCommitment) return true;
  if (courtesies.length > 0) return false;
  return isAlone ? isQuestion || !remark.isEmpty : isQuestion && !remark.isFollowUp;
}

export function consider(situation: Situation): Points {
  const { scene, notes, asked, askedBefore, avoidTopics } = situation;
  const avoided = avoidTopics.flatMap((topic) => topic.split(/,| and | or /)).map(termsOf);
  const isAvoided = (terms: string[]): boolean =>
    avoided.some((topic) => topic.length > 0 && topic.every((term) => terms.includes(term)));
  const facts = notes
    .flatMap(factsOf)
    .filter((fact) => !isAvoided([...fact.terms, ...fact.impliedTerms]));
  const remarks = readRemarks(asked, scene);
  const hasSubject = (remark: Remark): boolean => remark.terms.length > 0;
  const answers = new Set<Fact>();
  const related = new Set<Fact>();
  const left = new Set<Points['leftOver']>();

  // In "when and where is the party?", the subject comes after the first question.
  let topic = readRemarks(askedBefore, scene).findLast(hasSubject) ?? remarks.find(hasSubject);
  for (const remark of remarks) {
    if (!needsAnswer(remark, !remarks.some((one) => hasSubject(one) || one.detail))) continue;
    if (isAvoided(remark.terms)) {
      left.add('avoided');
      continue;
    }
    const taughtNote = findTaughtNote(situation, remark);
    const taught = facts.filter((fact) => fact.note === taughtNote).slice(0, mostFacts);
    const found =
      taught.length > 0
        ? { facts: taught, isSure: true }
        : findAnswer(facts, remark, topic?.terms ?? []);
    if (hasSubject(remark)) topic = remark;

    const hasRoom = answers.size + related.size + found.facts.length <= mostFacts;
    const isAnswered = found.isSure && hasRoom && (remark.isQuestion || taught.length > 0);
    const mayOffer = hasRoom && remark.isQuestion && !remark.asksCommitment;
    if (isAnswered) found.facts.forEach((fact) => answers.add(fact));
    else if (mayOffer) found.facts.forEach((fact) => related.add(fact));

    if (remark.asksCommitment) left.add('commitment');
    else if (!isAnswered) left.add(remark.isQuestion ? 'question' : 'message');
  }

  return {
    courtesies: new Set(remarks.flatMap((remark) => remark.courtesies)),
    answers: [...answers],
    related: [...related].filter((fact) => !answers.has(fact)),
    leftOver: leftOvers.find((kind) => left.has(kind)),
  };
}
