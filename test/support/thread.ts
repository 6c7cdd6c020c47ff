import { timings, type AgentChanges } from '@meanwhile/contract';
import type { TestPerson } from './person';
import type { TestApp } from './testApp';

export const theWait = timings.replyWaitMs;

export async function threadBetween(owner: TestPerson, visitor: TestPerson) {
  const chat = await visitor.open(owner);
  const params = { id: chat.id };
  /** The owner's Activity about this thread, oldest first. */
  const entries = async () =>
    (await owner.activity()).filter((entry) => entry.threadId === chat.id).reverse();
  return {
    owner,
    visitor,
    chat,
    entries,
    ask: (text = 'When does the studio open?') => visitor.send(chat, text),
    takeOver: () => owner.call('takeOver', { params }),
    handBack: () => owner.call('handBack', { params }),
    replyNow: () => owner.call('replyNow', { params }),
    /** What the owner's Digital Self has sent. */
    replies: async () =>
      (await owner.messages(chat)).filter(
        ({ byAgent, senderId }) => byAgent && senderId === owner.id,
      ),
    silences: async () => (await entries()).flatMap((entry) => entry.silence ?? []),
  };
}

export type Thread = Awaited<ReturnType<typeof threadBetween>>;

/** An empty conversation between a new owner of an active Digital Self and a stranger. */
export async function newThread(app: TestApp, agent?: AgentChanges): Promise<Thread> {
  return threadBetween(...(await Promise.all([app.owner(agent), app.signUp()])));
}
