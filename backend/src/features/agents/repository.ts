import type { Agent } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';
import { folded } from '../people/fragments';

export function findAgent(db: Queries, ownerId: string): Promise<Agent> {
  return db.one(sql`
    SELECT id, owner_id, name, persona, tone_samples, avoid_topics, auto_dm, answers, auto_comment,
      greeter, open_to_chat, tagline, category, price_per_message_credits, rating_avg, rating_count,
      state, suspension_reason, created_at
    FROM agents WHERE owner_id = ${ownerId}`);
}

export function insertAgent(db: Queries, ownerId: string, name: string, now: Date): Promise<void> {
  return db.run(
    sql`INSERT INTO agents (owner_id, name, created_at) VALUES (${ownerId}, ${name}, ${now})`,
  );
}

export function saveAgent(db: Queries, agent: Agent): Promise<void> {
  return db.run(sql`
    UPDATE agents SET name = ${agent.name}, persona = ${agent.persona}, tone_samples = ${agent.toneSamples},
      avoid_topics = ${agent.avoidTopics},
      auto_dm = ${agent.autoDm}, answers = ${agent.answers}, auto_comment = ${agent.autoComment},
      greeter = ${agent.greeter}, open_to_chat = ${agent.openToChat}, state = ${agent.state},
      tagline = ${agent.tagline}, folded_words = ${folded(`${agent.name} ${agent.tagline}`)},
      category = ${agent.category}, price_per_message_credits = ${agent.pricePerMessageCredits},
      suspension_reason = ${agent.suspensionReason}
    WHERE id = ${agent.id}`);
}

export async function findOwnerOf(db: Queries, agentId: string): Promise<string | undefined> {
  const agent = await db.first<Pick<Agent, 'ownerId'>>(
    sql`SELECT owner_id FROM agents WHERE id = ${agentId}`,
  );
  return agent?.ownerId;
}
