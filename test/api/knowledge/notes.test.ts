import { randomUUID } from 'node:crypto';
import { sql } from '@meanwhile/backend/src/db/database';
import { limits } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();

const add = (owner, fields = {}) =>
  owner.call('addKnowledge', { body: { kind: 'note', text: 'Mugs are €22.', ...fields } });
const edit = (owner, { id }, body) => owner.call('updateKnowledge', { params: { id }, body });
const remove = (owner, { id }) => owner.call('deleteKnowledge', { params: { id } });

async function listAll(owner, cursor?) {
  const { items, nextCursor } = await owner.call('listKnowledge', { query: { cursor } });
  return nextCursor ? [...items, ...(await listAll(owner, nextCursor))] : items;
}

async function refusalsOf(count, request) {
  const results = await Promise.allSettled(Array.from({ length: count }, request));
  return results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
}

test('a note is added, edited and deleted, and each change revises the agent', async () => {
  const owner = await app.signUp();
  const note = await add(owner, { text: ' Mugs are\0 €22. ' });
  expect(note).toMatchObject({ title: 'Mugs are €22', text: 'Mugs are €22.', audience: 'public' });

  await edit(owner, note, { audience: 'followers' });
  expect(await listAll(owner)).toEqual([{ ...note, audience: 'followers' }]);

  await remove(owner, note);
  expect(await listAll(owner)).toEqual([]);
  const agent = await app.ctx.db.one(sql`SELECT revision FROM agents WHERE owner_id = ${owner.id}`);
  expect(agent).toEqual({ revision: 3 });
});

test('a title made from the text follows it, and the owner’s own title and audience stay', async () => {
  const owner = await app.signUp();
  const unnamed = await add(owner, { text: 'The door code is 4821' });
  const named = await add(owner, { title: 'Door', audience: 'close_friends' });
  const text = 'Ring the bell';
  expect(await edit(owner, unnamed, { title: unnamed.title, text })).toMatchObject({ title: text });
  expect(await edit(owner, named, { text })).toMatchObject({
    title: 'Door',
    audience: 'close_friends',
  });
});

test.each([
  [{ text: '  ' }, 'text', 'text_missing'],
  [{ text: 'a'.repeat(limits.noteLength + 1) }, 'text', 'note_too_long'],
  [{ audience: 'family' }, 'audience', 'invalid_value'],
])('bad note %# is refused beside its field', async (fields, field, code) => {
  await expect(add(await app.signUp(), fields)).rejects.toMatchObject({ status: 422, field, code });
});

test('someone else’s note looks like none', async () => {
  const [owner, other] = await Promise.all([app.signUp(), app.signUp()]);
  const note = await add(owner);
  await expect(edit(other, note, { text: 'Free' })).rejects.toMatchObject({ status: 404 });
  await expect(remove(other, note)).rejects.toMatchObject({ status: 404 });
  expect(await listAll(other)).toEqual([]);
  expect(await listAll(owner)).toEqual([note]);
});

test('a repeated clientId adds one note for each owner', async () => {
  const [owner, other] = await Promise.all([app.signUp(), app.signUp()]);
  const clientId = randomUUID();
  const [first, again, others] = await Promise.all(
    [owner, owner, other].map((who) => add(who, { clientId })),
  );
  expect(again).toEqual(first);
  expect(others.id).not.toBe(first.id);
  expect(await listAll(owner)).toEqual([first]);
});

test('parallel adds stop at the item limit, and all are listed, newest first', async () => {
  const owner = await app.signUp();
  const clientId = randomUUID();
  const oldest = await add(owner, { clientId });
  await app.ctx.db.run(sql`
    INSERT INTO knowledge_items
      (agent_id, kind, title, is_title_from_text, text, audience, tokens, created_at)
    SELECT agent_id, kind, title, is_title_from_text, text, audience, tokens, created_at
    FROM knowledge_items, generate_series(1, ${limits.knowledgeItems - 4}) WHERE id = ${oldest.id}`);

  const refusals = await refusalsOf(8, () => add(owner));
  expect(refusals).toEqual(Array(5).fill('knowledge_full'));
  expect(await add(owner, { clientId })).toEqual(oldest);

  const listed = await listAll(owner);
  expect(new Set(listed.map(({ id }) => id)).size).toBe(limits.knowledgeItems);
  expect(listed.at(-1)).toEqual(oldest);
});

test('adds and edits stop at the size limit, counted in bytes', async () => {
  const owner = await app.signUp();
  const [large, small] = await Promise.all([add(owner), add(owner, { text: 'a' })]);
  await app.ctx.db.run(sql`
    UPDATE knowledge_items SET text = repeat('a', ${limits.knowledgeBytes - 7}) WHERE id = ${large.id}`);

  expect(await refusalsOf(5, () => add(owner, { text: '陶' }))).toEqual(
    Array(3).fill('knowledge_full'),
  );
  await expect(edit(owner, small, { text: 'ab' })).rejects.toMatchObject({
    code: 'knowledge_full',
  });
  expect(await edit(owner, small, { title: 'Small' })).toMatchObject({ text: 'a' });
});
