import { accountHandlers } from '../features/accounts/handlers';
import { agentHandlers } from '../features/agents/handlers';
import { replyJob } from '../features/agents/replies/replyJob';
import { knowledgeHandlers } from '../features/knowledge/handlers';
import { embeddingJob } from '../features/knowledge/retrieval/embeddingJob';
import { messageEventHandlers, messageHandlers } from '../features/messages/handlers';
import { peopleHandlers } from '../features/people/handlers';
import { discardJob } from '../features/uploads/discardJob';
import { uploadHandlers } from '../features/uploads/handlers';
import type { Job } from '../jobs/worker';
import type { EventHandlers, RouteHandlers } from './handlerTypes';

export const routeHandlers: RouteHandlers = {
  ...accountHandlers,
  ...agentHandlers,
  ...knowledgeHandlers,
  ...messageHandlers,
  ...peopleHandlers,
  ...uploadHandlers,
};

export const eventHandlers: EventHandlers = {
  ...messageEventHandlers,
};

export const jobs: Job[] = [replyJob, embeddingJob, discardJob];
