const names =
  '(?:\\w+:)?(?:think|thinking|thought|thoughts|reasoning|reflection|analysis|scratchpad)';
const opening = `<${names}(?:\\s[^<>]*)?>|\\[think\\]|<\\|channel\\|?>(?:analysis|thought)`;
const closing = `</${names}\\s*>|\\[/think\\]|<channel\\|>|<\\|channel\\|>final<\\|message\\|>`;
const tags = new RegExp(`(${opening})|${closing}`, 'gi');

/**
 * Leaves out what a model thought aloud. A lone closing tag ends reasoning that the chat template
 * opened, and a lone opening tag starts reasoning that never ended.
 */
export function withoutReasoning(output: string): string {
  let spoken = '';
  let depth = 0;
  let position = 0;
  for (const { 0: tag, 1: opens, index } of output.matchAll(tags)) {
    if (depth === 0) spoken = opens ? spoken + output.slice(position, index) : '';
    depth = opens ? depth + 1 : Math.max(depth - 1, 0);
    position = index + tag.length;
  }
  return (depth === 0 ? spoken + output.slice(position) : spoken).trim();
}
