import { confirmsHandle, Refusal } from '@meanwhile/contract';
import { normaliseAddress } from '../features/accounts/address';
import { findUserByAddress } from '../features/accounts/repository';
import { requestClosing } from '../features/deletion/writtenRequests';
import { CommandError, type Command, type OperatorContext } from './command';

function readAddress(typed: string): string {
  try {
    return normaliseAddress(typed);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new CommandError(`Give the handle, then the address. ${error.message}`);
  }
}

/** Takes both, so that neither a slip nor a stranger's letter deletes someone else. */
async function run(ctx: OperatorContext, [handle = '', ...address]: string[]): Promise<string> {
  const user = await findUserByAddress(ctx.db, readAddress(address.join(' ')));
  if (!user || !confirmsHandle(handle, user.handle)) {
    throw new CommandError(
      'No account has both that handle and that address. Nothing was changed.',
    );
  }
  await requestClosing(ctx, user.id);
  return `@${user.handle} will be deleted at once by a running server, or by the next to start.`;
}

export const deletionCommands: Command[] = [
  {
    name: 'accounts delete',
    takes: 'HANDLE ADDRESS',
    summary: 'Deletes an account for good, at its owner’s written request.',
    run,
  },
];
