import type { Passage } from '../../knowledge/recall';
import { fileRule, instructions, settingRules, silenceAllowed, unseenRule } from './instructions';
import type { ReplyRequest } from './types';

const wordsInPhrase = 8;
// Shorter texts than these turn up in a reply by chance.
const tellingLength = { note: 12, message: 30, persona: 60 };
const notesPerQuestion = 2;
const mostNotesQuoted = 10;

const quotedLine =
  /"(?:from|note|title|text|unseen|post|file|persona|toneSample|avoidTopic|involvesMinor|(?:agent|owner|person)Name)\\?"\s*:/;
const betweenQuestions = /[\n.,;?!。，、？！؟،&]|\band\b/i;

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function plain(text: string): string {
  return wordsOf(text).join(' ');
}

const rules = [instructions, silenceAllowed, unseenRule, fileRule, ...Object.values(settingRules)];
const rulePhrases = wordsOf(rules.join(' '))
  .map((_, index, words) => words.slice(index, index + wordsInPhrase).join(' '))
  .slice(0, 1 - wordsInPhrase);

/** Whether a reply gives back the prompt. To quote a note is to answer; to recite them all is not. */
export function echoesPrompt(reply: string, request: ReplyRequest, notes: Passage[]): boolean {
  const said = plain(reply);
  const repeats = (text: string, shortest: number): boolean =>
    text.length >= shortest && said.includes(text);

  const asked = request.unanswered.map((turn) => turn.text).join('\n');
  const questions = asked.split(betweenQuestions).filter(plain).length || 1;
  const noteTexts = [...new Set(notes.map((note) => plain(note.text)))];
  const quoted = noteTexts.filter((text) => repeats(text, tellingLength.note));
  const notesQuoted = quoted.filter(
    (text) => !quoted.some((other) => other !== text && other.includes(text)),
  ).length;
  const persona = plain(request.briefing.persona);

  return (
    quotedLine.test(reply) ||
    rulePhrases.some((phrase) => said.includes(phrase)) ||
    (repeats(persona, tellingLength.persona) &&
      !noteTexts.some((text) => text.includes(persona))) ||
    (said.length >= tellingLength.message && said === plain(asked)) ||
    notesQuoted > Math.min(questions * notesPerQuestion, mostNotesQuoted)
  );
}
