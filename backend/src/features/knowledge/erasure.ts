import { sql } from '../../db/database';
import { oneByOne, type Erasure } from '../../jobs/erasure';
import type { Context } from '../../server/context';
import { deleteKnowledge, updateKnowledge } from './service';

interface OwnedItem {
  id: string;
  ownerId: string;
}

const ownedItems = sql`
  SELECT item.id, agents.owner_id FROM knowledge_items item JOIN agents ON agents.id = item.agent_id`;

/** A note taught from Activity has the person's question as its title. The owner's answer stays. */
async function forgetQuestion(ctx: Context, { id, ownerId }: OwnedItem): Promise<void> {
  await updateKnowledge(ctx, ownerId, id, { title: '' });
  await ctx.db.run(sql`UPDATE knowledge_items SET action_id = NULL WHERE id = ${id}`);
}

export const knowledgeErasures: Erasure[] = [
  oneByOne<OwnedItem>(
    (userId) => sql`${ownedItems} WHERE agents.owner_id = ${userId}`,
    (ctx, { id, ownerId }) => deleteKnowledge(ctx, ownerId, id),
  ),
  oneByOne(
    (userId) => sql`
      ${ownedItems}
      JOIN agent_actions action ON action.id = item.action_id AND action.owner_id = agents.owner_id
      WHERE action.person_id = ${userId} AND action.trigger <> 'profile_visit'`,
    forgetQuestion,
  ),
];
