import type { messageRoutes } from '@meanwhile/contract';
import type { EventHandlers, HandlersOf } from '../../server/handlerTypes';
import { transcribeUpload } from '../speech/service';
import { translateMessage } from '../translation/service';
import {
  countUnreadConversations,
  getConversation,
  listConversations,
  markRead,
  openConversation,
} from './conversations';
import { deleteMessage } from './deleteMessage';
import { listMessages } from './history';
import { sendMessage, showTyping } from './send';

export const messageHandlers: HandlersOf<typeof messageRoutes> = {
  openConversation: (ctx, { userId, body }) => openConversation(ctx, userId, body.userId),
  listConversations: (ctx, { userId, query }) => listConversations(ctx, userId, query),
  getConversation: (ctx, { userId, params }) => getConversation(ctx, userId, params.id),
  listMessages: (ctx, { userId, params, query }) => listMessages(ctx, userId, params.id, query),
  deleteMessage: (ctx, { userId, params }) => deleteMessage(ctx, userId, params.id),
  translateMessage: (ctx, { userId, params }) => translateMessage(ctx, userId, params.id),
  transcribe: (ctx, { userId, body }) => transcribeUpload(ctx, userId, body.uploadId),
  countUnread: (ctx, { userId }) => countUnreadConversations(ctx.db, userId),
};

export const messageEventHandlers: Pick<EventHandlers, 'message:send' | 'message:read' | 'typing'> =
  {
    async 'message:send'(ctx, { userId, socketId }, outgoing) {
      return { message: await sendMessage(ctx, userId, outgoing, socketId) };
    },
    async 'message:read'(ctx, { userId }, { conversationId, seq }) {
      await markRead(ctx, userId, conversationId, seq);
      return {};
    },
    async typing(ctx, { userId }, { conversationId }) {
      await showTyping(ctx, userId, conversationId);
      return {};
    },
  };
