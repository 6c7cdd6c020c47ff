import { notify } from '@meanwhile/backend/src/features/notifications/notify';
import type { Context } from '@meanwhile/backend/src/server/context';
import type { TestPerson } from '../../support/person';

export const follow = (who: TestPerson, { id }: TestPerson) =>
  who.call('follow', { params: { id } });
export const unfollow = (who: TestPerson, { id }: TestPerson) =>
  who.call('unfollow', { params: { id } });
export const block = (who: TestPerson, { id }: TestPerson) => who.call('block', { params: { id } });

export async function tellOfMissedCall(ctx: Context, caller: TestPerson, callee: TestPerson) {
  const { id: subjectId } = await caller.open(callee);
  await ctx.db.transaction((tx) =>
    notify(ctx, tx, [{ userId: callee.id, kind: 'missed_call', actorId: caller.id, subjectId }]),
  );
}
