import { z } from 'zod';
import { id, instant } from './inputs';
import { byId, type Routes } from './route';

/** Where your own Digital Self stands in a thread. The other person never sees this. */
export const threadState = z.object({
  /** In the past while the reply is being written or held. */
  replyDueAt: instant.nullable(),
  takenOver: z.boolean(),
  needsYou: z.boolean(),
});
export type ThreadState = z.infer<typeof threadState>;

export const commentThread = threadState.extend({ threadId: id });
export type CommentThread = z.infer<typeof commentThread>;

export const threadRoutes = {
  takeOver: {
    method: 'PUT',
    path: '/conversations/:id/takeover',
    summary: 'Keeps your Digital Self out of this thread until you hand it back.',
    params: byId,
    answer: threadState,
  },
  handBack: {
    method: 'DELETE',
    path: '/conversations/:id/takeover',
    summary: 'Lets your Digital Self answer new messages here again.',
    params: byId,
    answer: threadState,
  },
  replyNow: {
    method: 'POST',
    path: '/conversations/:id/reply-now',
    summary: 'Has your Digital Self answer without waiting out the two minutes.',
    params: byId,
    answer: threadState,
  },
  listCommentThreads: {
    method: 'GET',
    path: '/posts/:id/threads',
    summary: 'The threads under your post that await a reply, need you or are taken over.',
    params: byId,
    answer: z.object({ threads: z.array(commentThread) }),
  },
  takeOverComments: {
    method: 'PUT',
    path: '/posts/:id/takeover',
    summary: 'Keeps your Digital Self out of the thread that this comment on your post began.',
    params: byId,
    answer: threadState,
  },
  handBackComments: {
    method: 'DELETE',
    path: '/posts/:id/takeover',
    summary: 'Lets your Digital Self answer new comments in that thread again.',
    params: byId,
    answer: threadState,
  },
} as const satisfies Routes;
