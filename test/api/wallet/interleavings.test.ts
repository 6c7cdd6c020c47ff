import { hour, minute } from '@meanwhile/backend/src/adapters/clock';
import { creditPacks, earningsOf } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { promptOf } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { breaksModel, economyOf, sumOf, unlessFair, type Member } from './economy';
import { transactionsOf } from './steps';

type Economy = ReturnType<typeof economyOf>;

const app = useServer();
const prices = [1, 333, 1000];
const spendingKinds = ['purchase', 'gift_sent', 'agent_fee'];

const anyStep = fc.record({
  move: fc.oneof(
    fc.constantFrom('chat'),
    fc.constantFrom('buy', 'gift', 'requestPayout'),
    fc.constantFrom('deleteReply', 'pause', 'requestPayout', 'endPayout'),
  ),
  pair: fc.shuffledSubarray([...prices.keys()], { minLength: 2, maxLength: 2 }),
  pick: fc.nat(39),
  copies: fc.integer({ min: 1, max: 3 }),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;
const anyRound = fc.array(anyStep, { minLength: 4, maxLength: 10 });

async function join(economy: Economy, price: number): Promise<Member> {
  const person = await app.owner();
  const agent = await person.setAgent({ pricePerMessageCredits: price });
  const member = { person, price, agentId: agent.id };
  await economy.purchase(member, creditPacks[3], 'paid')();
  return member;
}

async function play({ moves }: Economy, members: Member[], { move, pair, pick, copies }: Step) {
  const attempt = moves[move]({ who: members[pair[0]], other: members[pair[1]], pick });
  const answers = await Promise.all(
    Array.from({ length: copies }, () => attempt().catch(unlessFair)),
  );
  expect(new Set(answers.filter(Boolean)).size, `results of one ${move}`).toBeLessThan(2);
}

async function audit({ purchases, payments, payouts, total }: Economy, member: Member) {
  const isOwn = ({ who }: { who: Member }) => who === member;
  const { credits, earnedCredits } = await member.person.call('getWallet');
  const lines = await transactionsOf(member.person);
  expect(sumOf(lines.filter(({ kind }) => spendingKinds.includes(kind)))).toBe(credits);
  expect(sumOf(lines.filter(({ kind }) => !spendingKinds.includes(kind)))).toBe(earnedCredits);
  expect(Math.min(credits, earnedCredits)).toBeGreaterThanOrEqual(0);

  const earned = earningsOf(total(payments, ({ other }) => other === member));
  expect(credits).toBe(total(purchases, isOwn) - total(payments, isOwn));
  expect(earnedCredits).toBe(Math.max(0, earned - total(payouts, isOwn)));
}

async function run(rounds: Step[][]) {
  const economy = economyOf(app);
  const members = await Promise.all(prices.map((price) => join(economy, price)));
  app.model.answer((request) =>
    promptOf(request).includes(breaksModel) ? Promise.reject(new Error('The model broke.')) : {},
  );
  for (const steps of rounds) {
    await Promise.all(steps.map((step) => play(economy, members, step)));
  }
  await app.advance(hour);

  let payable = 0;
  for (const member of members) {
    await audit(economy, member);
    payable += (await member.person.call('getEarnings')).payableCredits;
  }
  const paidIn = economy.total(economy.purchases, ({ isPaid }) => isPaid);
  expect(payable + economy.total(economy.payouts, () => true)).toBeLessThanOrEqual(
    earningsOf(paidIn),
  );
}

test(
  'whatever people do at once, every wallet equals its ledger and no credit is made or lost',
  { timeout: 5 * minute },
  () =>
    fc.assert(fc.asyncProperty(fc.array(anyRound, { minLength: 4, maxLength: 6 }), run), {
      seed: 70,
      numRuns: 8,
      // Requests race, so a shorter case would not fail the same way.
      endOnFailure: true,
    }),
);
