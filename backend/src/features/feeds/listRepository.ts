import { sql, type Queries, type Sql } from '../../db/database';
import { storedPerson, type StoredPerson } from '../people/fragments';
import { visibleOrBlurredTo, visibleTo } from '../posts/fragments';
import { isBefore, placeOf, type Place } from '../posts/place';
import { storedPost, type StoredPost } from '../posts/present';
import type { Viewer } from '../posts/readRepository';
import { belongsInFlow, pageLimit, reader, readerRow } from './fragments';

export interface Entry {
  post: StoredPost;
  place: Place;
  repostedBy?: StoredPerson | null;
}

const entryColumns = sql`${storedPost(reader, 'post')} AS post, ${placeOf('entry')} AS place`;
const newestFirst = sql`ORDER BY entry.created_at DESC, entry.position DESC ${pageLimit}`;

/** The LIMIT keeps it a look-up for each entry, however small the tables were when it was planned. */
function postOfEntry(isShown: Sql): Sql {
  return sql`LATERAL (SELECT * FROM posts post WHERE post.id = entry.post_id AND ${isShown} LIMIT 1) post`;
}

function reposter(sharerId: Sql): Sql {
  return sql`CASE WHEN ${sharerId} <> post.author_id
    THEN (SELECT ${storedPerson('users')} FROM users WHERE users.id = ${sharerId}) END AS reposted_by`;
}

const followingColumns = sql`${entryColumns}, ${reposter(sql`sharer.id`)}`;
const timelineEntries = sql`
  timelines entry, ${postOfEntry(belongsInFlow)},
  LATERAL (
    SELECT sharer.id FROM unnest(entry.sharer_ids) sharer (id)
    WHERE (sharer.id = ${reader}
        OR (SELECT true FROM follows WHERE follower_id = ${reader} AND followee_id = sharer.id))
      AND (sharer.id = post.author_id OR (
        (SELECT true FROM shares WHERE post_id = post.id AND sharer_id = sharer.id)
        AND (SELECT status = 'active' FROM users WHERE users.id = sharer.id)))
    LIMIT 1
  ) sharer`;

export function findFollowing(db: Queries, readerId: string, before?: Place): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${followingColumns} FROM ${readerRow(readerId)}, ${timelineEntries}
    WHERE entry.reader_id = ${reader} AND ${isBefore('entry', before)} ${newestFirst}`);
}

export function findSharedBy(
  db: Queries,
  viewer: Viewer,
  personId: string,
  before?: Place,
): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${entryColumns}, ${reposter(sql`entry.sharer_id`)}
    FROM ${readerRow(viewer.id)}, shares entry,
      ${postOfEntry(visibleOrBlurredTo(reader, 'post', viewer.isAdult))}
    WHERE entry.sharer_id = ${personId} AND ${isBefore('entry', before)} ${newestFirst}`);
}

export function findSaved(db: Queries, readerId: string, before?: Place): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${entryColumns}
    FROM ${readerRow(readerId)}, reactions entry, ${postOfEntry(visibleTo(reader, 'post'))}
    WHERE entry.user_id = ${reader} AND entry.kind = 'save' AND ${isBefore('entry', before)}
    ${newestFirst}`);
}

/** The first of these posts that still belong in Flow, in the order given. */
export function findQueued(
  db: Queries,
  readerId: string,
  positions: number[],
): Promise<{ post: StoredPost; turn: number }[]> {
  return db.rows(sql`
    SELECT ${storedPost(reader, 'post')} AS post, queued.turn
    FROM ${readerRow(readerId)}, unnest(${positions}::bigint[]) WITH ORDINALITY queued (position, turn),
      LATERAL (
        SELECT * FROM posts post
        WHERE post.position = queued.position AND post.root_id IS NULL AND ${belongsInFlow} LIMIT 1
      ) post
    ORDER BY queued.turn ${pageLimit}`);
}
