import type { ChatMessage, ChatRequest } from '../../../adapters/model/model';
import type { Passage } from '../../knowledge/recall';
import { answerFormat } from './instructions';
import { firstThatFit, quote, tokensOf, type MessageLine, type NoteLine } from './lines';
import { recentLines, type Outline } from './outline';

interface Prompt {
  chat: ChatRequest;
  /** Note number 1 is the first of these. */
  notes: Passage[];
}

export function notesThatFit(outline: Outline, passages: Passage[]): NoteLine[] {
  const lines = passages.map(({ title, text }, index) => ({ note: index + 1, title, text }));
  return firstThatFit(lines, outline.roomForNotes);
}

/** Many chat templates accept only turns that alternate, starting with the user's. */
function alternate(lines: MessageLine[]): ChatMessage[] {
  const firstHuman = lines.findIndex((line) => line.from !== 'agent');
  const turns: { isAgents: boolean; lines: MessageLine[] }[] = [];
  lines.forEach((line, index) => {
    const isAgents = line.from === 'agent' && index > firstHuman;
    const turn = turns.at(-1);
    if (turn?.isAgents === isAgents) turn.lines.push(line);
    else turns.push({ isAgents, lines: [line] });
  });
  return turns.map((turn) => {
    if (!turn.isAgents) return { role: 'user', content: turn.lines.map(quote).join('\n') };
    const reply = turn.lines.map((line) => line.text).join('\n');
    return { role: 'assistant', content: quote({ reply }) };
  });
}

/** `passages` come most relevant first. The thread takes whatever room they leave. */
export function buildPrompt(outline: Outline, passages: Passage[]): Prompt {
  const notes = notesThatFit(outline, passages);
  const history = recentLines(outline.history, outline.roomForNotesAndHistory - tokensOf(notes));
  const data = [...outline.about, ...notes].map(quote).join('\n');
  return {
    chat: {
      messages: [
        { role: 'system', content: `${outline.rules}\n\n${data}` },
        ...alternate([...history, ...outline.unanswered]),
      ],
      maxTokens: outline.roomForAnswer,
      format: answerFormat,
    },
    notes: passages.slice(0, notes.length),
  };
}
