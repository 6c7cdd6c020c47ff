import type { AgentQuestion } from '@meanwhile/contract';
import { v4 as uuid } from 'uuid';
import { failedWith, type Failure } from '../../api/failure';
import { serverEvent } from '../../api/serverEvents';
import type { AppThunk } from '../../app/storeTypes';
import { refetch } from '../chat/state/cache';
import { outbox } from '../chat/state/outbox';
import { hubApi, reloadAgent } from '../hub/hubApi';
import { agentChats } from './agentChats';
import { priceOf } from './priceOf';

/** Resolves once the question and its reply are in the chat. */
export function askAgent(agentId: string, body: AgentQuestion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const { message, reply } = await http.call('chatWithAgent', {
        params: { id: agentId },
        body,
      });
      // The events themselves may be late, if the socket is reconnecting.
      dispatch(serverEvent('message:new')(message));
      if (reply) dispatch(serverEvent('message:new')(reply));
      await dispatch(refetch('getHistory', message.conversationId));
    } finally {
      await dispatch(reloadAgent(agentId));
    }
  };
}

/** The server has closed that attempt for good, and would only repeat its refusal. */
const isSpent = (refusal?: Failure): boolean =>
  failedWith(refusal, 'model_unavailable', 'agent_paused', 'not_found', 'blocked', 'rate_limited');

/** An attempt that may have been charged keeps its `clientId`, so that it is charged once. */
export function askAgain(clientId: string): AppThunk {
  return (dispatch, getState) => {
    const { question, message, refusal } = outbox.selectors.one(getState(), clientId) ?? {};
    if (!question || !message) return;
    const { agentId } = question;
    const { data: agent } = hubApi.endpoints.getAgent.select(agentId)(getState());
    const agreed = agentChats.selectors.agreedPrice(getState(), agentId);
    const price = Math.min(agreed, agent ? priceOf(agent) : question.price);
    // A kept file is named after its message, so it is copied again.
    const afresh = isSpent(refusal) && { message: { ...message, clientId: uuid() }, isKept: false };
    dispatch(
      outbox.actions.amended({
        clientId,
        question: { agentId, price },
        refusal: undefined,
        ...afresh,
      }),
    );
  };
}
