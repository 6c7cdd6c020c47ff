import type { Rehearsal, RehearsalReply } from '@meanwhile/contract';
import { api, fromRoute } from '../../api/api';

export const { useRehearseMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    rehearse: build.mutation<RehearsalReply, Rehearsal>(
      fromRoute('rehearse', (body: Rehearsal) => ({ body })),
    ),
  }),
});
