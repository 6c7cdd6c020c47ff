import type { Points } from './consider';
import type { Fact } from './facts';
import type { Situation } from './readPrompt';

const firstPerson = /\b(?:i|im|me|my|mine|myself|we|our)\b/i;
const greetingWord = /^(?:hey+a?|hiya|hi+|hello|howdy|yo|hola|ciao)\b/i;

export function firstName(name: string): string {
  return /^(?:the|dr|mrs?|ms|dj)\b/i.test(name) ? name : name.replace(/\s.*/s, '');
}

export function asSentence(text: string): string {
  const opened = text.replace(/^\p{Ll}(?=[\p{Ll}'’]*[\s:,!])/u, (letter) => letter.toUpperCase());
  return /[\p{L}\p{N}\p{Sc})%]$/u.test(opened) ? `${opened}.` : opened;
}

function sentences(facts: Fact[]): string {
  const texts = facts.flatMap(({ leadIn, text }) => (leadIn ? [leadIn, text] : [text]));
  return [...new Set(texts)].map(asSentence).join(' ');
}

export function helloOf(toneSamples: string[]): string {
  return toneSamples.flatMap((sample) => sample.match(greetingWord) ?? [])[0] ?? 'Hi';
}

function opening(
  { courtesies }: Points,
  { scene, toneSamples }: Situation,
  owner: string,
): string[] {
  const greeting = helloOf(toneSamples);
  const parts: string[] = [];
  if (courtesies.has('greeting'))
    parts.push(asSentence(`${greeting} ${firstName(scene.personName)}!`));
  if (courtesies.has('praise')) parts.push('That’s kind of you to say!');
  else if (courtesies.has('howAreYou')) parts.push('Thanks for checking in!');
  if (courtesies.has('whoAreYou')) {
    parts.push(`I’m ${owner}’s Digital Self, an AI that answers while ${owner} is away.`);
  }
  return parts;
}

function body({ answers, related, leftOver }: Points, owner: string): string[] {
  const parts: string[] = [];
  const answer = sentences(answers);
  // What the owner wrote as "I" is quoted, so that the reply never passes for theirs.
  if (answer) parts.push(firstPerson.test(answer) ? `${owner} says: “${answer}”` : answer);
  if (related.length > 0) {
    parts.push(
      `${answer ? 'This may help too' : 'The closest I have is this'}: “${sentences(related)}”`,
    );
  }

  const what = answer ? 'the rest' : 'that';
  if (leftOver === 'avoided') {
    parts.push(`I don’t talk about ${what} here, so I’ve left it for ${owner}.`);
  } else if (leftOver === 'commitment') {
    parts.push(`I can’t agree to anything for ${owner}, so I’ve passed your request on.`);
  } else if (related.length > 0) {
    parts.push(`${owner} can tell you for sure, so I’ve passed your question on.`);
  } else if (leftOver === 'question') {
    parts.push(`I don’t know about ${what}, so I’ve left it for ${owner} to answer.`);
  } else if (leftOver === 'message') {
    parts.push(`I’ve passed ${what} on for ${owner} to answer.`);
  }
  return parts;
}

function smallTalk({ courtesies }: Points, owner: string): string {
  if (courtesies.has('whoAreYou')) return `Ask away, and I’ll pass on whatever I don’t know.`;
  if (courtesies.has('praise')) return `It will be here for ${owner} to read.`;
  if (courtesies.has('thanks')) return 'You’re welcome!';
  if (courtesies.has('farewell')) return 'Take care!';
  return `${owner} is away just now. I’m their Digital Self: what can I help with?`;
}

export const inWords = new Intl.ListFormat('en-GB');

function acknowledgement({ unseen }: Situation, owner: string): string {
  const kinds = [...new Set(unseen)];
  const things = kinds.map((kind) =>
    unseen.indexOf(kind) === unseen.lastIndexOf(kind) ? kind : `${kind}s`,
  );
  const verb = kinds.every((kind) => kind === 'voice note') ? 'hear' : 'open';
  const it = unseen.length > 1 ? 'them' : 'it';
  return `Thanks for the ${inWords.format(things)}! I can’t ${verb} ${it} myself, so I’ve left ${it} for ${owner}.`;
}

export function compose(points: Points, situation: Situation): string {
  const owner = firstName(situation.scene.ownerName);
  const hasUnseen = situation.unseen.length > 0;
  const isOnlyCaption = hasUnseen && points.answers.length === 0 && points.leftOver === 'message';
  const said = isOnlyCaption ? [] : body(points, owner);
  if (hasUnseen) said.push(acknowledgement(situation, owner));
  if (situation.fileName && !situation.asked) {
    said.push(`I’ve read ${situation.fileName}. What would you like to know about it?`);
  }
  if (said.length === 0) said.push(smallTalk(points, owner));
  return [...opening(points, situation, owner), ...said].join(' ');
}
