import { estimateTokens } from '../../../adapters/model/tokens';

// About what a small embedding model reads well. Dense scripts reach the second limit first.
const longest = { characters: 400, tokens: 320 };

// Each matches up to the last end of a paragraph, a line, a sentence or a word.
const breaks = [
  /^.*\n\s*\n/s,
  /^.*\n/s,
  /^.*(?:\p{Sentence_Terminal}\s|[。！？])/su,
  /^.*[\s，、]/s,
];

function passageAt(text: string, start: number): string {
  const ahead = text.slice(start, start + longest.characters);
  const window = ahead.slice(0, (ahead.length * longest.tokens) / estimateTokens(ahead));
  if (start + window.length === text.length) return window;

  for (const pattern of breaks) {
    const passage = pattern.exec(window)?.[0];
    if (passage && passage.length > window.length / 3) return passage;
  }
  return window.replace(/[\ud800-\udbff]$/, '');
}

/**
 * Joined, the passages are the text again. Stored embeddings are matched to passages by position,
 * so a change to where this cuts needs a migration that empties `knowledge_vectors`.
 */
export function* splitIntoPassages(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    const passage = passageAt(text, start);
    start += passage.length;
    yield passage;
  }
}
