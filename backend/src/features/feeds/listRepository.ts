import { sql, type Queries, type Sql } from '../../db/database';
import { storedPerson, type StoredPerson } from '../people/fragments';
import { visibleOrBlurredTo, visibleTo, type Viewer } from '../posts/fragments';
import { isBefore, placeOf, type Place } from '../posts/place';
import { storedPost, type StoredPost } from '../posts/present';
import { pools, type Ranking } from './candidateRepository';
import { belongsInFlow, pageLimit, readAt, reader, readerRow } from './fragments';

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

/** Every other share is a repost. */
function isPosting(sharerId: Sql): Sql {
  return sql`(${sharerId} = post.author_id AND post.type = 'post')`;
}

function reposter(sharerId: Sql): Sql {
  return sql`CASE WHEN NOT ${isPosting(sharerId)}
    THEN (SELECT ${storedPerson('users')} FROM users WHERE users.id = ${sharerId}) END AS reposted_by`;
}

const followingColumns = sql`${entryColumns}, ${reposter(sql`sharer.id`)}`;
const timelineEntries = sql`
  timelines entry, ${postOfEntry(belongsInFlow)},
  LATERAL (
    SELECT sharer.id FROM unnest(entry.sharer_ids) sharer (id)
    WHERE (sharer.id = ${reader}
        OR (SELECT true FROM follows WHERE follower_id = ${reader} AND followee_id = sharer.id))
      AND (${isPosting(sql`sharer.id`)} OR (
        (SELECT true FROM shares WHERE post_id = post.id AND sharer_id = sharer.id)
        AND (SELECT status = 'active' FROM users WHERE users.id = sharer.id)))
    LIMIT 1
  ) sharer`;

export function findFollowing(
  db: Queries,
  readerId: string,
  now: Date,
  before?: Place,
): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${followingColumns} FROM ${readerRow(readerId, now)}, ${timelineEntries}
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
    FROM ${readerRow(viewer.id, viewer.now)}, shares entry,
      ${postOfEntry(visibleOrBlurredTo(viewer, 'post'))}
    WHERE entry.sharer_id = ${personId} AND ${isBefore('entry', before)} ${newestFirst}`);
}

const isOnTab = { moments: sql`post.type = 'moment'`, highlights: sql`post.is_highlight` };

export function findMadeBy(
  db: Queries,
  viewer: Viewer,
  personId: string,
  tab: keyof typeof isOnTab,
  before?: Place,
): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${storedPost(viewer.id, 'post')} AS post, ${placeOf('post')} AS place FROM posts post
    WHERE post.author_id = ${personId} AND ${isOnTab[tab]} AND ${isBefore('post', before)}
      AND ${visibleOrBlurredTo(viewer, 'post')}
    ORDER BY post.created_at DESC, post.position DESC ${pageLimit}`);
}

export function findSaved(
  db: Queries,
  readerId: string,
  now: Date,
  before?: Place,
): Promise<Entry[]> {
  return db.rows(sql`
    SELECT ${entryColumns}
    FROM ${readerRow(readerId, now)}, reactions entry, ${postOfEntry(visibleTo(reader, 'post', readAt))}
    WHERE entry.user_id = ${reader} AND entry.kind = 'save' AND ${isBefore('entry', before)}
    ${newestFirst}`);
}

/** The first of these posts that still belong in Flow, in the order given. */
export function findQueued(
  db: Queries,
  { readerId, pool }: Ranking,
  now: Date,
  positions: number[],
): Promise<{ post: StoredPost; turn: number }[]> {
  return db.rows(sql`
    SELECT ${storedPost(reader, 'post')} AS post, queued.turn
    FROM ${readerRow(readerId, now)}, unnest(${positions}::bigint[]) WITH ORDINALITY queued (position, turn),
      LATERAL (
        SELECT * FROM posts post
        WHERE post.position = queued.position AND (${pools[pool]} AND ${belongsInFlow}) IS TRUE LIMIT 1
      ) post
    ORDER BY queued.turn ${pageLimit}`);
}
