import { asSentence, firstName, helloOf, inWords } from './compose';
import type { Situation } from './readPrompt';
import { termsOf } from './words';

const mostSubjects = 3;
/** A title such as "Opening hours", and not the start of a sentence or a question. */
const heading = /^(?!.*\b(?:i|my|me|we|our|is|are)\b)[\p{L}’'-]+(?: [\p{L}’'-]+){0,3}$/iu;
const properStart = /^(?:\p{L}+days?\b|\p{Lu}{2}|\S+ \p{Lu})/u;

function inSentence(title: string): string {
  return properStart.test(title) ? title : title.charAt(0).toLowerCase() + title.slice(1);
}

/** Says whose Digital Self it is, and offers the subjects of its first few notes. */
export function greet({ scene, toneSamples, avoidTopics, notes }: Situation): {
  reply: string;
  notes: number[];
} {
  const owner = firstName(scene.ownerName);
  const avoided = avoidTopics.flatMap((topic) => termsOf(topic));
  const offered = notes
    .filter(({ title }) => heading.test(title))
    .filter(({ title }) => !termsOf(title).some((term) => avoided.includes(term)))
    .slice(0, mostSubjects);
  const subjects = inWords.format(offered.map(({ title }) => inSentence(title)));
  const invitation = subjects
    ? `I can tell you about ${subjects}. What would you like to know?`
    : `Ask me anything, and I’ll leave what I don’t know for ${owner}.`;
  return {
    reply: `${asSentence(`${helloOf(toneSamples)}!`)} I’m ${owner}’s Digital Self. ${invitation}`,
    notes: offered.map(({ note }) => note),
  };
}
