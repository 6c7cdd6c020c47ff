import type { Agent, AgentChanges } from '@meanwhile/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { api, fromRoute } from '../../api/api';

const patchAgent = fromRoute('updateMyAgent', (body: AgentChanges) => ({ body }));

export const agentApi = api.enhanceEndpoints({ addTagTypes: ['Agent'] }).injectEndpoints({
  endpoints: (build) => ({
    getMyAgent: build.query<Agent, void>({ ...fromRoute('getMyAgent'), providesTags: ['Agent'] }),
    updateMyAgent: build.mutation<Agent, AgentChanges>({
      async queryFn(changes, context) {
        const outcome = await patchAgent.queryFn(changes, context);
        if ('data' in outcome) context.dispatch(agentConfirmed(outcome.data));
        return outcome;
      },
      // After a failure too: the change may have been made, and only its answer lost.
      invalidatesTags: ['Agent'],
    }),
  }),
});

export function agentConfirmed(value: Agent): UnknownAction {
  return agentApi.util.upsertQueryEntries([{ endpointName: 'getMyAgent', arg: undefined, value }]);
}

export const { useGetMyAgentQuery, useUpdateMyAgentMutation } = agentApi;
