import { sql } from '../../db/database';
import { oneByOne, type Erasure } from '../../jobs/erasure';
import type { Context } from '../../server/context';
import { discardUpload } from './discardJob';

async function eraseUpload(ctx: Context, { id }: { id: string }): Promise<void> {
  await ctx.db.run(sql`DELETE FROM upload_holds WHERE upload_id = ${id}`);
  await discardUpload(ctx, id);
}

export const uploadErasures: Erasure[] = [
  oneByOne((userId) => sql`SELECT id FROM uploads WHERE owner_id = ${userId}`, eraseUpload),
];
