import type { AgentQuestion } from '@meanwhile/contract';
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

/** It keeps its `clientId`: the server charges that once, and starts afresh after a refund. */
export function askAgain(clientId: string): AppThunk {
  return (dispatch, getState) => {
    const { question } = outbox.selectors.one(getState(), clientId) ?? {};
    if (!question) return;
    const { agentId } = question;
    const { data: agent } = hubApi.endpoints.getAgent.select(agentId)(getState());
    const agreed = agentChats.selectors.agreedPrice(getState(), agentId);
    const price = Math.min(agreed, agent ? priceOf(agent) : question.price);
    dispatch(
      outbox.actions.amended({
        clientId,
        question: { agentId, price },
        refusal: undefined,
      }),
    );
  };
}
