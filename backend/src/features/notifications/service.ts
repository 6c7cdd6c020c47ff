import { limits, type NotificationGroup, type Page } from '@meanwhile/contract';
import { z } from 'zod';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { destinationOf } from './kinds';
import { announceNotifications } from './notify';
import { previewOf } from './preview';
import { saveToken } from './push/repository';
import { findGroups, markReadUpTo, type StoredGroup } from './repository';

export { countUnreadGroups } from './repository';

function present(
  ctx: Context,
  { subjectId, rootId, actor, others, ...group }: StoredGroup,
): NotificationGroup {
  return {
    ...group,
    quote: group.quote ? previewOf(group.quote) : null,
    actor: presentPerson(ctx, actor),
    others: others.map((other) => presentPerson(ctx, other)),
    opens: destinationOf({ ...group, actorId: actor.id, subjectId, rootId }),
  };
}

export async function listNotifications(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<NotificationGroup>> {
  const rows = await findGroups(ctx.db, userId, ctx.clock.now(), readCursor(z.int(), cursor));
  const page = toPage(rows, limits.pageSize, (row) => row.position);
  return mapPage(page, (row) => present(ctx, row));
}

export function markNotificationsRead(ctx: Context, userId: string, upTo: number): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await markReadUpTo(tx, userId, upTo);
    announceNotifications(ctx, tx, [{ userId }]);
  });
}

export function registerPushToken(ctx: Context, sessionId: string, token: string): Promise<void> {
  return ctx.db.transaction((tx) => saveToken(tx, sessionId, token));
}
