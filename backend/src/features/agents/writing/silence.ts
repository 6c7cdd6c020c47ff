import { estimateTokens } from '../../../adapters/model/tokens';
import type { ReplyRequest } from './types';

// Counted in tokens, since a few Chinese characters say as much as a line of English.
const longestThanks = 18;
const questionMark = /[?？¿؟\u037e՞❓❔⁉吗嗎呢]|[か까]$/u;
const askingWords =
  /\b(what|when|where|which|who|why|how|please|pls|help|tell|send|need|want|(can|could|do|does|is|are|will|would) (i|we|you|u|it|he|she|they|there))\b/i;

/** A short remark that asks nothing may go unanswered, but only right after the agent's own reply, and never in Agent Chat. */
export function mayStaySilent({ history, unanswered, setting }: ReplyRequest): boolean {
  const text = unanswered.map((turn) => turn.text).join(' ');
  return (
    setting?.kind !== 'chat' &&
    history.at(-1)?.author === 'agent' &&
    !unanswered.some((turn) => turn.unseen) &&
    estimateTokens(text) <= longestThanks &&
    !questionMark.test(text) &&
    !askingWords.test(text)
  );
}
