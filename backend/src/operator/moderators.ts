import { accountFields, limits, type User } from '@meanwhile/contract';
import { isAdult } from '../features/accounts/age';
import { findModerators, findUserByHandle, saveRole } from '../features/accounts/repository';
import { CommandError, type Command, type OperatorContext } from './command';

async function list({ db }: OperatorContext): Promise<string> {
  const lines = (await findModerators(db)).map(({ handle }) => `@${handle}`);
  return lines.join('\n') || 'Nobody is a moderator.';
}

function making(role: User['role']): Command['run'] {
  return async ({ db, clock }, [given]) => {
    const handle = accountFields.handle.safeParse(given).data;
    const user = handle ? await findUserByHandle(db, handle) : undefined;
    if (!user) throw new CommandError('No account has that handle. Nothing was changed.');
    if (role === 'moderator' && !isAdult(clock.now(), user)) {
      throw new CommandError(`A moderator must be ${limits.adultAge} or older.`);
    }
    await saveRole(db, user.id, role);
    return `@${user.handle} is now a ${role}.`;
  };
}

export const moderatorCommands: Command[] = [
  { name: 'moderators list', summary: 'Shows who is a moderator.', run: list },
  {
    name: 'moderators add',
    takes: 'HANDLE',
    summary: 'Opens the Moderation Queue to someone.',
    run: making('moderator'),
  },
  {
    name: 'moderators remove',
    takes: 'HANDLE',
    summary: 'Makes them a member again.',
    run: making('member'),
  },
];
