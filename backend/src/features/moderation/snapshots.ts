import type { Decision, ReportTarget, ReportTargetKind, Snapshot } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../db/database';
import { isSent, messageWords } from '../messages/fragments';
import { previewOf } from '../notifications/preview';
import { visibleOrBlurredTo, type Viewer } from '../posts/fragments';
import type { StoredMedia } from '../uploads/service';

export type StoredSnapshot = Omit<Snapshot, 'media'> & { media: StoredMedia[] };

export interface Evidence {
  authorId: string;
  snapshot: StoredSnapshot;
}

/** Only a post is hidden by a block. Otherwise blocking someone would be a way to escape their report. */
const reportable: Record<ReportTargetKind, (reporter: Viewer, id: string) => Sql> = {
  post: (reporter, id) => sql`
    SELECT author_id, CASE WHEN root_id IS NULL THEN type ELSE 'reply' END, NULL,
      array_to_string(nullif(text, '') || ARRAY(
        SELECT drawn ->> 'text' FROM jsonb_array_elements(edits -> 'overlays') drawn), ${'\n'}),
      media, by_agent, created_at
    FROM posts post WHERE id = ${id} AND ${visibleOrBlurredTo(reporter, 'post')}`,

  message: (reporter, id) => sql`
    SELECT sender_id, 'message', NULL, coalesce(lat || ', ' || lng, ${messageWords}),
      to_jsonb(array_remove(ARRAY[media], NULL)), by_agent, created_at
    FROM messages message JOIN conversation_members member USING (conversation_id)
    WHERE id = ${id} AND member.user_id = ${reporter.id} AND deleted_at_seq IS NULL AND ${isSent}`,

  user: (_, id) => sql`
    SELECT id, 'user', display_name, bio,
      to_jsonb(ARRAY(
        SELECT media FROM upload_holds JOIN uploads ON uploads.id = upload_id WHERE holder_id = users.id)),
      false, created_at
    FROM users WHERE id = ${id}`,

  agent: (_, id) => sql`
    SELECT owner_id, 'agent', name, tagline, '[]'::jsonb, true, created_at
    FROM agents WHERE id = ${id} AND state <> 'draft'`,
};

/** Undefined if the target is missing, or is none that this person could have seen. */
export function takeSnapshot(
  db: Queries,
  reporter: Viewer,
  { targetKind, targetId }: ReportTarget,
): Promise<Evidence | undefined> {
  return db.first(sql`
    SELECT author_id, json_build_object(
      'kind', kind, 'title', title, 'text', text, 'media', media,
      'byAgent', by_agent, 'createdAt', iso(created_at)) AS snapshot
    FROM (${reportable[targetKind](reporter, targetId)})
      target (author_id, kind, title, text, media, by_agent, created_at)
    WHERE (SELECT status = 'active' FROM users WHERE id = target.author_id)`);
}

/** What a decision keeps of a snapshot once its case is closed. */
export function excerptOf({ title, text, media }: StoredSnapshot): Decision['excerpt'] {
  return { text: previewOf([title, text].filter(Boolean).join(' · ')), mediaCount: media.length };
}
