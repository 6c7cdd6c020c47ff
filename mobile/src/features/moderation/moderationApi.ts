import type { CaseAction, Decision, ModerationCase, Page } from '@meanwhile/contract';
import { api, byCursor, fromRoute } from '../../api/api';

interface Verdict {
  id: string;
  action: CaseAction;
  reason: string;
}

const tags = ['Moderation'] as const;
const byId = (id: string): { params: { id: string } } => ({ params: { id } });
const byPage = ({ pageParam }: { pageParam: string | null }): { query: { cursor?: string } } => ({
  query: { cursor: pageParam ?? undefined },
});

export const moderationApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    listCases: build.infiniteQuery<Page<ModerationCase>, void, string | null>({
      ...fromRoute('listCases', byPage),
      infiniteQueryOptions: byCursor,
      providesTags: tags,
    }),
    listDecisions: build.infiniteQuery<Page<Decision>, void, string | null>({
      ...fromRoute('listDecisions', byPage),
      infiniteQueryOptions: byCursor,
      providesTags: tags,
    }),
    decideCase: build.mutation({
      ...fromRoute('decideCase', ({ id, ...body }: Verdict) => ({ params: { id }, body })),
      invalidatesTags: tags,
    }),
    liftBan: build.mutation({ ...fromRoute('liftBan', byId), invalidatesTags: tags }),
    restoreAgent: build.mutation({ ...fromRoute('restoreAgent', byId), invalidatesTags: tags }),
  }),
});
