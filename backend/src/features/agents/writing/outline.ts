import { ModelFailure } from '../../../adapters/model/modelFailure';
import { estimateTokens } from '../../../adapters/model/tokens';
import { fileRule, instructions, settingRules, silenceAllowed, unseenRule } from './instructions';
import {
  firstThatFit,
  shortenToFit,
  tokensOf,
  type FileLine,
  type Line,
  type MessageLine,
  type SceneLine,
} from './lines';
import { mayStaySilent } from './silence';
import type { Briefing, ReplyRequest, Turn } from './types';

/** A prompt before its notes are chosen. Sizes are in tokens. */
export interface Outline {
  rules: string;
  about: Line[];
  history: Turn[];
  unanswered: MessageLine[];
  /** The model will see only a part of what it is to answer, or to avoid. */
  isShortened: boolean;
  roomForNotes: number;
  roomForNotesAndHistory: number;
  roomForAnswer: number;
}

const longestAnswer = 2048;
// Some chat templates add a preamble of their own.
const templateTokens = 64;
// The most that each part takes of the room left by those before it. The notes get the rest.
const shares = {
  answer: 0.2,
  unanswered: 0.6,
  topics: 0.6,
  post: 0.3,
  file: 0.5,
  voice: 0.4,
  history: 0.3,
};

const weekdays = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

function sceneOf({
  agentName,
  ownerName,
  personName,
  personLanguage,
  today,
  involvesMinor,
}: Briefing): SceneLine {
  const weekday = weekdays.format(new Date(today));
  return { agentName, ownerName, personName, personLanguage, today, weekday, involvesMinor };
}

function voiceOf({ persona, toneSamples }: Briefing, room: number): Line[] {
  const samples = toneSamples.map((toneSample) => ({ toneSample }));
  const personaRoom = Math.max(room / 2, room - tokensOf(samples));
  const lines: Line[] = persona
    ? shortenToFit(persona, (text) => ({ persona: text }), personaRoom)
    : [];
  for (const sample of toneSamples) {
    lines.push(...shortenToFit(sample, (text) => ({ toneSample: text }), room - tokensOf(lines)));
  }
  return lines;
}

function postOf({ setting }: ReplyRequest, room: number): Line[] {
  return setting?.kind === 'comment' ? shortenToFit(setting.post, (post) => ({ post }), room) : [];
}

function fileOf({ setting }: ReplyRequest, room: number): FileLine[] {
  if (setting?.kind !== 'chat' || !setting.file) return [];
  const { name, text: whole } = setting.file;
  return shortenToFit(whole, (text): FileLine => ({ from: 'person', file: name, text }), room);
}

function rulesFor(request: ReplyRequest): string {
  const rules = [instructions];
  if (request.setting) rules.push(settingRules[request.setting.kind]);
  if (request.setting?.kind === 'chat' && request.setting.file) rules.push(fileRule);
  if ([...request.history, ...request.unanswered].some((turn) => turn.unseen))
    rules.push(unseenRule);
  if (mayStaySilent(request)) rules.push(silenceAllowed);
  return rules.join('\n');
}

function newMessage({ text, unseen }: Omit<Turn, 'author'>): MessageLine {
  return { from: 'person', new: true, unseen: unseen ?? undefined, text };
}

function earlierMessage({ author, text, unseen }: Turn): MessageLine {
  return { from: author, unseen: unseen ?? undefined, text };
}

function asOneMessage(burst: MessageLine[], room: number): MessageLine[] {
  const unseen = burst.find((line) => line.unseen)?.unseen;
  const whole = burst.map((line) => line.text).join('\n');
  return shortenToFit(whole, (text) => newMessage({ text, unseen }), room);
}

/** The latest turns that fit, oldest first. */
export function recentLines(history: Turn[], room: number): MessageLine[] {
  const newestFirst = history.map(earlierMessage).reverse();
  const whole = firstThatFit(newestFirst, room);
  const [newest] = newestFirst;
  if (!newest || whole.length > 0) return whole.reverse();
  return shortenToFit(newest.text, (text) => ({ ...newest, text }), room);
}

export function outlinePrompt(request: ReplyRequest, contextTokens: number): Outline {
  const { briefing, history } = request;
  const rules = rulesFor(request);
  const scene = sceneOf(briefing);
  const roomForAnswer = Math.min(Math.floor(contextTokens * shares.answer), longestAnswer);
  let room = contextTokens - roomForAnswer - templateTokens;
  room -= estimateTokens(rules) + tokensOf([scene]);

  const burst = request.unanswered.map(newMessage);
  const isShortened = tokensOf(burst) > room * shares.unanswered;
  const unanswered = isShortened ? asOneMessage(burst, room * shares.unanswered) : burst;
  if (unanswered.length === 0) {
    throw new ModelFailure(`No message to answer fits a context of ${contextTokens} tokens.`);
  }
  room -= tokensOf(unanswered);

  const allTopics = briefing.avoidTopics.map((avoidTopic) => ({ avoidTopic }));
  const topics = firstThatFit(allTopics, room * shares.topics);
  room -= tokensOf(topics);

  const post = postOf(request, room * shares.post);
  room -= tokensOf(post);

  const file = fileOf(request, room * shares.file);
  room -= tokensOf(file);

  const voice = voiceOf(briefing, room * shares.voice);
  room -= tokensOf(voice);

  return {
    rules,
    about: [scene, ...topics, ...voice, ...post],
    history,
    unanswered: [...file, ...unanswered],
    isShortened: isShortened || topics.length < allTopics.length,
    roomForNotes: room - tokensOf(recentLines(history, room * shares.history)),
    roomForNotesAndHistory: room,
    roomForAnswer,
  };
}
