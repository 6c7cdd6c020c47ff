import { z } from 'zod';
import { instant } from './inputs';
import { byId, type Routes } from './route';

/** Where your own Digital Self stands in a thread. The other person never sees this. */
export const threadState = z.object({
  /** In the past while the reply is being written or held. */
  replyDueAt: instant.nullable(),
  takenOver: z.boolean(),
  needsYou: z.boolean(),
});
export type ThreadState = z.infer<typeof threadState>;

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
} as const satisfies Routes;
