import { sql, type Queries } from '../../../db/database';
import type { Context } from '../../../server/context';
import { saveTranscript } from '../../messages/messageRepository';
import { hear } from '../../speech/service';
import type { StoredMedia } from '../../uploads/service';
import { fromUnanswered } from '../venues';

/** Of a longer burst only the latest are heard, so that one sender cannot run up the bill. */
const mostVoiceNotes = 5;

function findUnheard(db: Queries, waitId: string): Promise<{ id: string; media: StoredMedia }[]> {
  return db.rows(sql`
    SELECT note.id, note.media FROM agent_waits wait, LATERAL (
      SELECT message.* ${fromUnanswered('dm')} AND kind = 'voice'
      ORDER BY seq DESC LIMIT ${mostVoiceNotes}
    ) note WHERE wait.id = ${waitId} AND note.transcript IS NULL ORDER BY note.seq`);
}

/** Keeps the words of each voice note that a wait is to answer, so that no retry listens again. */
export async function hearVoiceNotes(
  ctx: Context,
  waitId: string,
  signal: AbortSignal,
): Promise<void> {
  for (const { id, media } of await findUnheard(ctx.db, waitId)) {
    const words = await hear(ctx, media, { signal });
    if (words !== undefined) await saveTranscript(ctx.db, id, words);
  }
}
