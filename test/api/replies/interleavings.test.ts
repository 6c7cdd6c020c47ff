import { minute, second } from '@meanwhile/backend/src/adapters/clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { threadBetween, type Thread } from '../../support/thread';
import { Referee, type Obstacle } from './referee';

const app = useServer();

const setBlock = (blocker: TestPerson, { id }: TestPerson, isUp: boolean) =>
  blocker.call(isUp ? 'block' : 'unblock', { params: { id } });

const obstacles: Record<Obstacle, (thread: Thread, isUp: boolean) => Promise<unknown>> = {
  pause: ({ owner }, isUp) => owner.setAgent({ state: isUp ? 'paused' : 'active' }),
  switchOff: ({ owner }, isUp) => owner.setAgent({ autoDm: !isUp }),
  takeover: ({ takeOver, handBack }, isUp) => (isUp ? takeOver() : handBack()),
  ownerBlock: ({ owner, visitor }, isUp) => setBlock(owner, visitor, isUp),
  visitorBlock: ({ owner, visitor }, isUp) => setBlock(visitor, owner, isUp),
};

type Step =
  | { writes: 'visitor' | 'owner' }
  | { raise: Obstacle }
  | { lift: true }
  | { model: Referee['model'] }
  | { seconds: number };

const anyStep: fc.Arbitrary<Step> = fc.oneof(
  { weight: 7, arbitrary: fc.constant({ writes: 'visitor' }) },
  { weight: 1, arbitrary: fc.constant({ writes: 'owner' }) },
  {
    weight: 2,
    arbitrary: fc.record({ raise: fc.constantFrom(...(Object.keys(obstacles) as Obstacle[])) }),
  },
  { weight: 6, arbitrary: fc.constant({ lift: true }) },
  { weight: 3, arbitrary: fc.record({ model: fc.constantFrom('answers', 'hangs', 'fails') }) },
  {
    weight: 7,
    arbitrary: fc.record({ seconds: fc.constantFrom(1, 60, 119, 120, 300, 700, 90_000) }),
  },
);

async function take(step: Step, text: string, thread: Thread, referee: Referee) {
  if ('writes' in step) {
    const sending = thread[step.writes].send(thread.chat, text);
    if (referee.isBlocked) return expect(sending).rejects.toMatchObject({ code: 'blocked' });
    await sending;
    if (step.writes === 'owner') referee.ownerWrote();
    else referee.visitorWrote(text);
  } else if ('raise' in step) {
    await obstacles[step.raise](thread, true);
    referee.raised(step.raise);
  } else if ('lift' in step) {
    const obstacle = referee.lift();
    if (obstacle) await obstacles[obstacle](thread, false);
  } else if ('model' in step) {
    referee.model = step.model;
    if (step.model === 'fails') app.model.fail();
    else app.model.answer();
    if (step.model === 'hangs') app.model.hang();
    else app.model.release();
  } else {
    await app.advance(step.seconds * second);
    referee.passed(step.seconds * second);
  }
}

async function play(steps: Step[]) {
  // The visitor's own Digital Self is active too, and what it writes must start nothing.
  const thread = await threadBetween(await app.owner(), await app.owner());
  const referee = new Referee();
  const outputs = new Map<string, string | null>();

  async function playOne(step: Step, text = '') {
    await take(step, text, thread, referee);
    await app.settle();
    const newEntries = (await thread.entries()).filter((entry) => !outputs.has(entry.id));
    for (const entry of newEntries) outputs.set(entry.id, entry.outputMessageId);
    referee.judge(newEntries);
  }

  for (const [index, step] of steps.entries()) await playOne(step, `Message ${index}`);
  await playOne({ model: 'answers' });
  await playOne({ seconds: 600 });
  await playOne({ seconds: 1 });

  const logged = [...outputs.values()].filter(Boolean);
  const delivered = (await thread.visitor.events('message:new')).filter(
    ({ byAgent, senderId }) => byAgent && senderId === thread.owner.id,
  );
  expect(referee.unanswered).toEqual([]);
  expect((await thread.replies()).map(({ id }) => id)).toEqual(logged);
  expect(delivered.map(({ id }) => id).sort()).toEqual(logged.toSorted());
}

test(
  'no order of events brings a forbidden, doubled or missing reply',
  { timeout: 5 * minute },
  () =>
    fc.assert(
      fc
        .asyncProperty(fc.array(anyStep, { maxLength: 45, size: 'max' }), play)
        .afterEach(() => app.dropPendingWork()),
      { seed: 120, numRuns: 40 },
    ),
);
