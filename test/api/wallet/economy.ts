import { randomUUID } from 'node:crypto';
import { creditPacks, type CreditPack, type RefusalBody } from '@meanwhile/contract';
import { standInReceipt } from '@meanwhile/dev/server/standInStore';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';
import { operator, redeem, requestPayout } from './steps';

export interface Member {
  person: TestPerson;
  agentId: string;
  price: number;
}

interface Move {
  who: Member;
  other: Member;
  /** Chooses among packs, gifts and outcomes. */
  pick: number;
}

type Attempt = () => Promise<unknown>;

export const breaksModel = 'A question on which the model breaks';

const fairRefusals = [
  'top_up_needed',
  'purchase_pending',
  'receipt_refused',
  'model_unavailable',
  'agent_paused',
  'payout_pending',
  'payout_too_small',
];

export function unlessFair(error: RefusalBody): void {
  if (!fairRefusals.includes(error.code) && !error.message.includes('No pending payout'))
    throw error;
}

/** What people can do with credits, and a record of what the server's answers told them. */
export function economyOf(app: TestApp) {
  const purchases = new Map<string, { who: Member; credits: number; isPaid: boolean }>();
  const payments = new Map<string, { who: Member; other: Member; credits: number; isFee?: true }>();
  const payouts = new Map<string, { who: Member; credits: number }>();
  const undone = new Set<string>();

  function purchase(
    who: Member,
    pack: CreditPack,
    state: Parameters<TestPerson['buy']>[1],
  ): Attempt {
    const receipt = standInReceipt({ userId: who.person.id, packId: pack.id, state });
    return async () => {
      await redeem(who.person, receipt);
      purchases.set(receipt, { who, credits: pack.credits, isPaid: state === 'paid' });
    };
  }

  /** Each gives one request, which can be sent any number of times. */
  const moves = {
    buy({ who, pick }: Move): Attempt {
      const state = (['paid', 'paid', 'sandbox', 'pending', 'refused'] as const)[pick % 5];
      return purchase(who, creditPacks[pick % creditPacks.length], state);
    },

    gift({ who, other, pick }: Move): Attempt {
      const wanted = { clientId: randomUUID(), targetKind: 'agent', targetId: other.agentId };
      return async () => {
        const { items } = await who.person.call('listGiftTypes');
        const { id: giftTypeId, costCredits } = items[pick % items.length];
        const gift = await who.person.call('sendGift', { body: { ...wanted, giftTypeId } });
        payments.set(gift.id, { who, other, credits: costCredits });
        return gift.id;
      };
    },

    chat({ who, other, pick }: Move): Attempt {
      const { agentId: id, price } = other;
      const body = {
        clientId: randomUUID(),
        price,
        body: pick % 4 ? 'Are you open?' : breaksModel,
      };
      return async () => {
        const { reply } = await who.person.call('chatWithAgent', { params: { id }, body });
        if (reply) payments.set(reply.id, { who, other, credits: price, isFee: true });
        return reply?.id;
      };
    },

    deleteReply({ who }: Move): Attempt {
      const [id] =
        [...payments].find(
          ([key, { other, isFee }]) => isFee && other === who && !undone.has(key),
        ) ?? [];
      if (id) undone.add(id);
      const unlessGone = (error: RefusalBody) =>
        error.code === 'not_found' || Promise.reject(error);
      return async () =>
        void (id && (await who.person.call('deleteMessage', { params: { id } }).catch(unlessGone)));
    },

    pause({ who }: Move): Attempt {
      return async () => {
        await who.person.setAgent({ state: 'paused' });
        await who.person.setAgent({ state: 'active' });
      };
    },

    requestPayout({ who }: Move): Attempt {
      const clientId = randomUUID();
      return async () => {
        const { id, credits } = await requestPayout(who.person, clientId);
        payouts.set(id, { who, credits });
        return id;
      };
    },

    endPayout({ pick }: Move): Attempt {
      const id = [...payouts.keys()].at(-1);
      const verb = pick % 2 ? 'settle' : 'fail';
      return async () => {
        if (!id) return;
        await operator(app, `payouts ${verb} ${id}`);
        if (verb === 'fail') undone.add(id);
      };
    },
  };

  /** The credits of the matching records that still stand. */
  function total<Entry extends { credits: number }>(
    records: Map<string, Entry>,
    matches: (entry: Entry) => boolean,
  ) {
    return sumOf(
      [...records]
        .filter(([id, entry]) => !undone.has(id) && matches(entry))
        .map(([, entry]) => entry),
    );
  }

  return { moves, purchase, purchases, payments, payouts, total };
}

export const sumOf = (lines: { credits: number }[]) =>
  lines.reduce((sum, line) => sum + line.credits, 0);
