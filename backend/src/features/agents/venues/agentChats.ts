import { sql } from '../../../db/database';
import { findLatestDocument } from '../../messages/documents';
import { onQuestionsEnded } from '../chats/endings';
import { directMessages } from './directMessages';
import type { Venue } from './venue';

/** A conversation in which each of the visitor's messages has its own wait, due at once. */
export const agentChats: Venue = {
  ...directMessages,
  isSwitchedOn: sql`agent.open_to_chat`,
  isInAudience: () => sql`wait.person_id <> wait.owner_id`,
  triesAgain: false,
  isLive: true,

  findSetting: async (db, { threadId, firstSeq }) => ({
    kind: 'chat',
    file: await findLatestDocument(db, threadId, firstSeq),
  }),

  onEnded: onQuestionsEnded,
};
