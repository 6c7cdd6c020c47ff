import { storable } from '@meanwhile/contract';
import { quoteData } from '../../../adapters/model/quote';
import { estimateTokens } from '../../../adapters/model/tokens';
import type { Briefing, Turn, Unseen } from './types';

export type SceneLine = Pick<
  Briefing,
  'agentName' | 'ownerName' | 'personName' | 'personLanguage' | 'today' | 'involvesMinor'
> & { weekday: string };

export interface NoteLine {
  note: number;
  title: string;
  text: string;
}

export interface MessageLine {
  from: Turn['author'];
  new?: true;
  unseen?: Unseen;
  text: string;
}

/** What was read in a file that the person sent. */
export interface FileLine extends MessageLine {
  file: string;
}

/** All that people wrote enters a prompt as one of these, on a line of its own. */
export type Line =
  | SceneLine
  | NoteLine
  | MessageLine
  | FileLine
  | { post: string }
  | { persona: string }
  | { toneSample: string }
  | { avoidTopic: string }
  | { reply: string };

// A line may open a turn, which a chat template wraps in tokens of its own.
const tokensAroundLine = 6;

export const quote: (line: Line) => string = quoteData;

export function tokensOf(lines: Line[]): number {
  return lines.reduce((sum, line) => sum + estimateTokens(quote(line)) + tokensAroundLine, 0);
}

/** As many of the first lines as fit. */
export function firstThatFit<Kind extends Line>(lines: Kind[], room: number): Kind[] {
  let used = 0;
  const firstOver = lines.findIndex((line) => (used += tokensOf([line])) > room);
  return firstOver < 0 ? lines : lines.slice(0, firstOver);
}

/** A line for the text, with as much of its middle left out as it takes to fit. None if it cannot. */
export function shortenToFit<Kind extends Line>(
  text: string,
  toLine: (text: string) => Kind,
  room: number,
): Kind[] {
  let line = toLine(text);
  let kept = Math.min(text.length / 2, room * 3);
  while (tokensOf([line]) > room) {
    kept = Math.floor(kept * 0.9);
    if (kept < 1) return [];
    line = toLine(storable(`${text.slice(0, kept)} … ${text.slice(-kept)}`));
  }
  return [line];
}
