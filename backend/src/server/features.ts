import { accountHandlers } from '../features/accounts/handlers';
import { withdrawalJob } from '../features/agents/chats/withdrawal';
import { agentHandlers } from '../features/agents/handlers';
import { replyJob } from '../features/agents/replies/replyJob';
import { callEventHandlers, callHandlers } from '../features/calls/handlers';
import { callWatchJob } from '../features/calls/watchJob';
import { deletionHandlers } from '../features/deletion/handlers';
import { purgeJob } from '../features/deletion/purgeJob';
import { closingJob } from '../features/deletion/writtenRequests';
import { feedHandlers } from '../features/feeds/handlers';
import { timelineJob } from '../features/feeds/sharing';
import { giftHandlers } from '../features/gifts/handlers';
import { hubHandlers } from '../features/hub/handlers';
import { knowledgeHandlers } from '../features/knowledge/handlers';
import { embeddingJob } from '../features/knowledge/retrieval/embeddingJob';
import { messageEventHandlers, messageHandlers } from '../features/messages/handlers';
import { moderationHandlers } from '../features/moderation/handlers';
import { notificationHandlers } from '../features/notifications/handlers';
import { pushJobs } from '../features/notifications/push/jobs';
import { peopleHandlers } from '../features/people/handlers';
import { postHandlers } from '../features/posts/handlers';
import { settingsHandlers } from '../features/settings/handlers';
import { storyExpiryJob } from '../features/stories/expiry';
import { storyHandlers } from '../features/stories/handlers';
import { discardJob } from '../features/uploads/discardJob';
import { uploadHandlers } from '../features/uploads/handlers';
import { walletHandlers } from '../features/wallet/handlers';
import { walletJobs } from '../features/wallet/jobs';
import type { Job } from '../jobs/worker';
import type { EventHandlers, RouteHandlers } from './handlerTypes';

export const routeHandlers: RouteHandlers = {
  ...accountHandlers,
  ...agentHandlers,
  ...callHandlers,
  ...deletionHandlers,
  ...feedHandlers,
  ...giftHandlers,
  ...hubHandlers,
  ...knowledgeHandlers,
  ...messageHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...peopleHandlers,
  ...postHandlers,
  ...settingsHandlers,
  ...storyHandlers,
  ...uploadHandlers,
  ...walletHandlers,
};

export const eventHandlers: EventHandlers = {
  ...callEventHandlers,
  ...messageEventHandlers,
};

export const jobs: Job[] = [
  replyJob,
  withdrawalJob,
  callWatchJob,
  embeddingJob,
  storyExpiryJob,
  discardJob,
  timelineJob,
  closingJob,
  purgeJob,
  ...pushJobs,
  ...walletJobs,
];
