import type { RouteAnswer, RouteRequest } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { deleteMutedTopic, insertMutedTopic, selectMutedTopics } from './repository';

export async function getNotificationChoices(
  ctx: Context,
  userId: string,
): Promise<RouteAnswer<'getNotificationChoices'>> {
  const rows = await selectMutedTopics(ctx.db, userId);
  return { muted: rows.map(({ topic }) => topic) };
}

export function setNotificationChoice(
  ctx: Context,
  userId: string,
  { topic, isOn }: RouteRequest<'setNotificationChoice'>['body'],
): Promise<void> {
  return (isOn ? deleteMutedTopic : insertMutedTopic)(ctx.db, userId, topic);
}

export function getOperator({ settings }: Context): RouteAnswer<'getOperator'> {
  return { contactEmail: settings.contactEmail ?? null, privacyUrl: settings.privacyUrl ?? null };
}
