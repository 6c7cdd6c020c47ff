import { limits, type AgentDetails, type HubAgent, type HubCategory } from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { firstMatches } from '../../db/walking';
import { isOfAge } from '../accounts/fragments';
import { hasAnsweredIn } from '../agents/chats/repository';
import { isTakenOver } from '../agents/replies/threadState';
import { hasReported } from '../moderation/fragments';
import { nameMatches, storedPerson, wordsMatch, type StoredPerson } from '../people/fragments';
import { follows, visibleTo } from '../people/profileRepository';

type Stored<Shown extends HubAgent> = Omit<Shown, 'owner'> & { owner: StoredPerson };
type HubPosition = [standing: number, id: string];

interface Search {
  q: string;
  category?: HubCategory;
  after?: HubPosition;
}

const isOpen = sql`agent.state = 'active' AND agent.open_to_chat`;

function isShownTo(viewerId: string): Sql {
  return sql`${visibleTo(viewerId)} AND NOT ${hasReported(viewerId, sql`agent.id`)}`;
}

function cardColumns(now: Date): Sql {
  return sql`
    agent.id, agent.owner_id, agent.name, agent.tagline, agent.category,
    agent.rating_avg, agent.rating_count, agent.created_at,
    CASE WHEN ${isOfAge('person', now)} THEN agent.price_per_message_credits ELSE 0 END
      AS price_per_message_credits,
    ${storedPerson('person')} AS owner`;
}

function isIn(category: HubCategory, viewerId: string): Sql {
  return category === 'friends'
    ? follows(viewerId, sql`person.id`)
    : sql`agent.category = ${category}`;
}

function agentMatches(query: string): Sql {
  return wordsMatch(sql`' ' || agent.folded_words`, query);
}

function likelyOwners(viewerId: string, { q, category }: Search): Sql | undefined {
  if (category === 'friends')
    return sql`SELECT followee_id FROM follows WHERE follower_id = ${viewerId}`;
  if (!q) return undefined;
  return sql`
    SELECT owner_id FROM agents agent WHERE ${agentMatches(q)}
    UNION ALL SELECT id FROM users person WHERE ${nameMatches('person', q)}`;
}

export function findListedAgents(
  db: Queries,
  viewerId: string,
  { q, category, after }: Search,
  now: Date,
): Promise<(Stored<HubAgent> & { standing: number })[]> {
  const order = sql`agent.standing DESC, agent.id DESC`;
  const owners = likelyOwners(viewerId, { q, category });
  const page = firstMatches({
    table: 'agents',
    alias: 'agent',
    range: sql`${isOpen} ${after ? sql`AND (agent.standing, agent.id) < (${after[0]}, ${after[1]})` : empty}`,
    order,
    isWanted: sql`(
      SELECT ${q ? sql`(${agentMatches(q)} OR ${nameMatches('person', q)}) AND` : empty}
        ${category ? sql`${isIn(category, viewerId)} AND` : empty}
        ${isOfAge('person', now)} AND person.id <> ${viewerId} AND ${isShownTo(viewerId)}
      FROM users person WHERE person.id = agent.owner_id)`,
    narrowing: owners && sql`agent.owner_id = ANY (ARRAY(${owners}))`,
    limit: limits.pageSize + 1,
  });
  return db.rows(sql`
    SELECT ${cardColumns(now)}, agent.standing
    FROM (${page}) agent, LATERAL (SELECT * FROM users WHERE id = agent.owner_id LIMIT 1) person
    ORDER BY ${order}`);
}

export function findAgentDetails(
  db: Queries,
  viewerId: string,
  agentId: string,
  now: Date,
): Promise<Stored<AgentDetails> | undefined> {
  const ownerAnswers = isTakenOver(sql`person.id`, sql`chat.id`);
  return db.first(sql`
    SELECT ${cardColumns(now)}, chat.id AS conversation_id, ${ownerAnswers} AS owner_answers,
      person.id <> ${viewerId} AND (${isOpen} OR ${ownerAnswers}) AS is_available,
      ${hasAnsweredIn(sql`chat.id`)} AS can_rate,
      (SELECT stars FROM agent_ratings WHERE agent_id = agent.id AND user_id = ${viewerId}) AS your_rating
    FROM agents agent JOIN users person ON person.id = agent.owner_id
    LEFT JOIN conversations chat
      ON chat.kind = 'agent' AND chat.member_ids = ARRAY[person.id, ${viewerId}::uuid]
    WHERE agent.id = ${agentId} AND agent.state <> 'draft' AND ${isShownTo(viewerId)}`);
}

export async function saveRating(
  tx: Transaction,
  agentId: string,
  userId: string,
  stars: number,
): Promise<void> {
  await Promise.all([
    tx.run(sql`SELECT FROM agents WHERE id = ${agentId} FOR NO KEY UPDATE`),
    tx.run(sql`
      WITH earlier AS (
        SELECT count(*) AS ratings, coalesce(sum(stars), 0) AS stars
        FROM agent_ratings WHERE agent_id = ${agentId} AND user_id = ${userId}
      ), saved AS (
        INSERT INTO agent_ratings (agent_id, user_id, stars) VALUES (${agentId}, ${userId}, ${stars})
        ON CONFLICT (user_id, agent_id) DO UPDATE SET stars = excluded.stars
      )
      UPDATE agents
      SET rating_sum = rating_sum + ${stars} - earlier.stars, rating_count = rating_count + 1 - earlier.ratings
      FROM earlier WHERE id = ${agentId}`),
  ]);
}
