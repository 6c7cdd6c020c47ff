import {
  id,
  limits,
  Refusal,
  type AgentDetails,
  type HubAgent,
  type Page,
  type RouteRequest,
} from '@meanwhile/contract';
import { z } from 'zod';
import type { Queries } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { findAgentDetails, findListedAgents, saveRating } from './repository';

const hubPosition = z.tuple([z.int32(), id]);

export async function searchAgents(
  ctx: Context,
  viewerId: string,
  { cursor, ...filter }: RouteRequest<'searchAgents'>['query'],
): Promise<Page<HubAgent>> {
  const search = { ...filter, after: readCursor(hubPosition, cursor) };
  const rows = await findListedAgents(ctx.db, viewerId, search, ctx.clock.now());
  const page = toPage(rows, limits.pageSize, (row) => [row.standing, row.id]);
  return mapPage(page, ({ standing, owner, ...card }) => ({
    ...card,
    owner: presentPerson(ctx, owner),
  }));
}

export async function getAgentDetails(
  ctx: Context,
  viewerId: string,
  agentId: string,
  db: Queries = ctx.db,
): Promise<AgentDetails> {
  const agent = await findAgentDetails(db, viewerId, agentId, ctx.clock.now());
  if (!agent) throw new Refusal('not_found');
  return { ...agent, owner: presentPerson(ctx, agent.owner) };
}

export function rateAgent(
  ctx: Context,
  viewerId: string,
  agentId: string,
  stars: number,
): Promise<AgentDetails> {
  return ctx.db.transaction(async (tx) => {
    const { canRate } = await getAgentDetails(ctx, viewerId, agentId, tx);
    if (!canRate) throw new Refusal('chat_to_rate');
    await saveRating(tx, agentId, viewerId, stars);
    return getAgentDetails(ctx, viewerId, agentId, tx);
  });
}
