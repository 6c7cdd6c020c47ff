import type { AgentAction } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFeed } from './feed';

const reply = (id: string) => ({ id, silence: null }) as AgentAction;
const silence = (id: string) => ({ id, silence: 'paused' }) as AgentAction;
const entries = [reply('a'), silence('b'), reply('c'), silence('d'), reply('e')];

function keysOf(listed: AgentAction[], answered: number, needsYou: AgentAction[]) {
  const summary = { answered, needsYou, threadsNeedingYou: needsYou.length, repliesToday: 0 };
  return buildFeed(listed, summary).map(({ key }) => key);
}

it('puts threads that need the owner first, then new replies, then the rest', () => {
  expect(keysOf(entries, 2, [reply('e')])).toEqual(['away', 'e', 'a', 'b', 'c', 'earlier', 'd']);
});

it('flags only the latest open entry of each thread', () => {
  const open = (id: string, threadId: string) => ({ ...reply(id), threadId, needsYou: true });
  const rows = buildFeed([open('a', 'ines'), open('b', 'theo'), open('c', 'ines')]);
  const flagged = rows.filter((row) => row.kind === 'entry' && row.entry.needsYou);
  expect(flagged.map(({ key }) => key)).toEqual(['a', 'b']);
});

it('gives an empty section no heading', () => {
  expect(keysOf([reply('a')], 0, [])).toEqual(['earlier', 'a']);
  expect(keysOf([], 0, [])).toEqual([]);
});

it('shows every entry exactly once, however the list and the summary overlap', () => {
  fc.assert(
    fc.property(
      fc.subarray(entries),
      fc.nat(6),
      fc.subarray(entries),
      (listed, answered, needsYou) => {
        const shown = keysOf(listed, answered, needsYou).filter((key) => key.length === 1);
        const known = new Set([...listed, ...needsYou].map(({ id }) => id));
        expect(shown.sort()).toEqual([...known].sort());
      },
    ),
    { seed: 1 },
  );
});
