import { sql } from '@meanwhile/backend/src/db/database';
import { lockConversations } from '@meanwhile/backend/src/features/messages/conversations';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { promptOf } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween, type Thread } from '../../support/thread';
import { newChat } from '../hub/steps';

const app = useServer();

/** Threads whose waits all come due at the same moment. Each owner has one note. */
function askMany(count: number): Promise<Thread[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, number) => {
      const thread = await newThread(app);
      await thread.owner.call('addKnowledge', {
        body: { kind: 'note', text: `The shelf is S${number}.`, audience: 'public' },
      });
      await thread.ask(`Where is order Q${number}?`);
      return thread;
    }),
  );
}

function replyCounts(threads: Thread[]): Promise<number[]> {
  return Promise.all(threads.map(async ({ replies }) => (await replies()).length));
}

test.each([1, 5])('%i due together cost 23 statements, and each is its own', async (count) => {
  const threads = await askMany(count);
  app.model.hang();
  app.model.answer((request) => {
    const reply = [...new Set(promptOf(request).match(/\b[SQ]\d\b/g))].join(' ');
    return { reply, notes: [1] };
  });

  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());
  await app.advance(theWait);
  await app.releaseModel();
  const statements = query.mock.calls.map(([call]) => call.text ?? call);
  const workersRounds = /FROM timers\s+WHERE .*due_at <=|WITH renewed/;
  expect(statements.filter((text) => !workersRounds.test(text))).toHaveLength(23);

  for (const [number, { entries }] of threads.entries()) {
    expect(await entries()).toMatchObject([
      {
        reply: `S${number} Q${number}`,
        sources: [{ title: expect.stringContaining(`S${number}`) }],
      },
    ]);
  }
});

test('replies that are due together draw only on what each sender may hear', async () => {
  const stranger = await newThread(app);
  const { owner } = stranger;
  const follower = await threadBetween(owner, await app.signUp());
  await follower.visitor.call('follow', { params: { id: owner.id } });
  await owner.call('addKnowledge', {
    body: { kind: 'note', text: 'The code is wobbly.', audience: 'followers' },
  });
  app.model.answer((request) =>
    promptOf(request).includes('wobbly')
      ? { reply: 'Wobbly.' }
      : { reply: 'No idea.', needsOwner: true },
  );
  await Promise.all([stranger.ask(), follower.ask()]);
  await app.advance(theWait);

  expect(await stranger.entries()).toMatchObject([{ reply: 'No idea.', needsYou: true }]);
  expect(await follower.entries()).toMatchObject([{ reply: 'Wobbly.', needsYou: false }]);
});

test('a reply that waits for a lock holds up none that came due with it', async () => {
  const threads = await askMany(3);
  await app.ctx.db.transaction(async (tx) => {
    await lockConversations(tx, [threads[1].chat.id]);
    app.clock.set(app.clock.in(theWait));
    await expect.poll(() => replyCounts(threads)).toEqual([1, 0, 1]);
  });

  await app.settle();
  expect(await replyCounts(threads)).toEqual([1, 1, 1]);
});

test('a reply that cannot be stored fails none that came due with it', async () => {
  const threads = await askMany(3);
  app.model.hang();
  app.model.answer((request) => (promptOf(request).includes('Q1') ? { reply: 'Refused' } : {}));
  await app.ctx.db.run(sql`ALTER TABLE messages ADD CHECK (body <> 'Refused')`);
  await app.advance(theWait);
  await app.releaseModel();

  expect(await replyCounts(threads)).toEqual([1, 0, 1]);
  expect(app.model.requests).toHaveLength(3);
  expect(app.log.drain()).toHaveLength(1);

  app.model.answer();
  await app.advance(theWait);
  expect(await replyCounts(threads)).toEqual([1, 1, 1]);
});

test('paid replies that start over are each told, and earned or refunded, once', async () => {
  const chats = await Promise.all([newChat(app), newChat(app), newChat(app)]);
  app.model.hang();
  app.model.answer((request) => (promptOf(request).includes('Q2') ? { reply: '' } : {}));
  const asked = chats.map(({ ask }, number) => ask({ body: `Where is order Q${number}?` }));
  await expect.poll(() => app.model.hanging.size).toBe(3);

  // Wallets are locked last, so the shared transaction fails with its replies already written.
  await app.ctx.db.transaction(async (tx) => {
    await tx.run(sql`SELECT FROM wallets WHERE user_id = ${chats[1].owner.id} FOR UPDATE`);
    app.model.release();
    await expect(asked[2]).rejects.toMatchObject({ code: 'model_unavailable' });
    await asked[0];
  });
  await asked[1];

  const outcomes = chats.map(async ({ visitor, money }) => ({
    told: (await visitor.events('message:new')).filter(({ byAgent }) => byAgent).length,
    money: await money(),
  }));
  expect(await Promise.all(outcomes)).toEqual([
    { told: 1, money: [45, 3] },
    { told: 1, money: [45, 3] },
    { told: 0, money: [50, 0] },
  ]);
});
