import { randomUUID } from 'node:crypto';
import { askAgent } from '@meanwhile/backend/src/features/hub/chat';
import { markRead } from '@meanwhile/backend/src/features/messages/conversations';
import type { Handle } from './cast';
import { selfWrites } from './chat';
import { daysAgo, scene, type Scene } from './scene';

type Visit = [visitor: Handle, stars: number, asks: string, reply: string, source: string];

function visits(owner: Handle, all: Visit[]): Scene['play'] {
  return async (stage) => {
    const params = { id: (await stage.call(owner, 'getMyAgent', {})).id };
    for (const [visitor, stars, body, reply, source] of all) {
      const agent = await stage.call(visitor, 'getAgent', { params });
      const question = { clientId: randomUUID(), body, price: 0 };
      const { conversationId } = await askAgent(stage.ctx, stage.ids[visitor], agent, question);
      await selfWrites(stage, { reply, sources: [source] });
      await stage.call(visitor, 'rateAgent', { params, body: { stars } });
      for (const reader of [visitor, owner]) {
        await markRead(stage.ctx, stage.ids[reader], conversationId);
      }
    }
  };
}

function charges(owner: Handle, pricePerMessageCredits: number): Scene['play'] {
  return (stage) => stage.call(owner, 'updateMyAgent', { body: { pricePerMessageCredits } });
}

const crumb = visits('kofi', [
  [
    'greta',
    5,
    'How often should I feed my starter?',
    'Once a day, with equal weights of flour and water. In the fridge, once a week will do.',
    'Feeding a starter',
  ],
  [
    'yuna',
    5,
    'Loaf like a frisbee. Why?',
    'It proofed too long, my friend. Shape it once it has risen by half.',
    'Flat loaves',
  ],
  [
    'omar',
    5,
    'Is the bakery open on Mondays?',
    'On Mondays even the dough rests. Any other day, come between 7 am and 2 pm.',
    'Bread at the bakery',
  ],
  [
    'ines',
    5,
    'Will my starter survive a week’s holiday?',
    'It will! Put it in the fridge. There it needs feeding only once a week.',
    'Feeding a starter',
  ],
  [
    'sami',
    4,
    'how much is the butter bread',
    'It is £4 a loaf, like the sourdough and the rye.',
    'Bread at the bakery',
  ],
]);

const trailhead = visits('yuna', [
  [
    'greta',
    5,
    'Is there a gentle walk for a sunrise?',
    'Heron Lake loop. 5 km, about 90 minutes. Park at the boathouse.',
    'Beginner sunrise hike',
  ],
  [
    'ines',
    5,
    'What do I pack?',
    'Head torch, a litre of water, gloves. One more layer than you think.',
    'What to pack',
  ],
  [
    'omar',
    4,
    'How early must one set out?',
    'An hour before sunrise. Worth it.',
    'Beginner sunrise hike',
  ],
]);

const maqam = visits('omar', [
  [
    'kofi',
    5,
    'I have ten minutes a day. Is that enough?',
    'It is plenty. Three minutes of open strings, four of one scale, and three of a tune you love.',
    'Daily practice',
  ],
  [
    'greta',
    4,
    'Must I own an oud to begin?',
    'Not at all. Beginners are most welcome to borrow one.',
    'Oud lessons',
  ],
]);

/** Three Digital Selves earn their ratings for free, and two of them then set a price. */
export const hub = [
  scene(daysAgo(1, '15:20'), crumb),
  scene(daysAgo(1, '15:50'), trailhead),
  scene(daysAgo(1, '16:15'), maqam),
  scene(daysAgo(1, '16:40'), charges('kofi', 5)),
  scene(daysAgo(1, '16:45'), charges('omar', 2)),
];
