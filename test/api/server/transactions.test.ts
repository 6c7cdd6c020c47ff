import { sql, type Transaction } from '@meanwhile/backend/src/db/database';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();

test.each([
  ['the commit', async () => undefined],
  ['another statement', (tx: Transaction) => tx.run(sql`SELECT 1`)],
])('a failed statement that was enqueued before %s undoes all, and is named', async (_, next) => {
  const { id } = await app.signUp();
  const effect = vi.fn();

  const outcome = app.ctx.db.transaction((tx) => {
    tx.afterCommit(effect);
    tx.enqueue(sql`UPDATE users SET bio = 'Changed' WHERE id = ${id}`);
    tx.enqueue(sql`UPDATE users SET role = 'unknown' WHERE id = ${id}`);
    return next(tx);
  });

  await expect(outcome).rejects.toMatchObject({ constraint: 'users_role_check' });
  expect(effect).not.toHaveBeenCalled();
  expect(await app.ctx.db.one(sql`SELECT bio FROM users WHERE id = ${id}`)).toEqual({ bio: '' });
});
