import type { CreditPack } from '@meanwhile/contract';
import { standInReceipt } from '../server/standInStore';
import { handles, type Handle } from './cast';
import { daysAgo, scene } from './scene';
import type { Stage } from './stage';

const firstPacks: Record<Handle, CreditPack['id']> = {
  maya: 'credits_1000',
  theo: 'credits_1000',
  ines: 'credits_2500',
  kofi: 'credits_1000',
  yuna: 'credits_1000',
  omar: 'credits_1000',
  greta: 'credits_1000',
  sami: 'credits_50',
  priya: 'credits_50',
};

async function buy(stage: Stage, who: Handle, packId: CreditPack['id']): Promise<void> {
  const receipt = standInReceipt({ userId: stage.ids[who], packId });
  await stage.call(who, 'addPurchase', { body: { receipt } });
}

export const wallets = [
  scene(daysAgo(30, '12:30'), async (stage) => {
    for (const handle of handles) await buy(stage, handle, firstPacks[handle]);
  }),
];
