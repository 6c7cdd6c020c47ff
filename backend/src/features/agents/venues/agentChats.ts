import { sql } from '../../../db/database';
import { latestDocument } from '../../messages/documents';
import { onQuestionsEnded } from '../chats/endings';
import { directMessages } from './directMessages';
import type { Venue } from './venue';

/** A conversation in which each of the visitor's messages has its own wait, due at once. */
export const agentChats: Venue = {
  ...directMessages,
  isSwitchedOn: sql`agent.open_to_chat`,
  isInAudience: () => sql`wait.person_id <> wait.owner_id`,
  setting: sql`json_build_object(
    'kind', 'chat', 'file', ${latestDocument(sql`wait.thread_id`, sql`wait.first_seq`)})`,
  triesAgain: false,
  isLive: true,

  onEnded: onQuestionsEnded,
};
