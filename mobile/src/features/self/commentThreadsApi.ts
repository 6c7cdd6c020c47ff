import { api, fromRoute } from '../../api/api';

const byId = (id: string): { params: { id: string } } => ({ params: { id } });

export const commentThreadsApi = api
  .enhanceEndpoints({ addTagTypes: ['CommentThreads'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listCommentThreads: build.query({
        ...fromRoute('listCommentThreads', byId),
        providesTags: ['CommentThreads'],
      }),
      takeOverComments: build.mutation({
        ...fromRoute('takeOverComments', byId),
        invalidatesTags: ['CommentThreads'],
      }),
      handBackComments: build.mutation({
        ...fromRoute('handBackComments', byId),
        invalidatesTags: ['CommentThreads'],
      }),
    }),
  });
