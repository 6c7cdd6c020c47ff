import { z } from 'zod';
import { post } from './posts';
import { byId, pageOf, paging, type Routes } from './route';

export const story = post.extend({ isSeen: z.boolean() });
export type Story = z.infer<typeof story>;

export const storyRoutes = {
  listStories: {
    method: 'GET',
    path: '/stories',
    summary:
      'Live stories, paged by person: yours, then those of people you follow, unseen first. Each person’s are together, oldest first.',
    query: paging,
    answer: pageOf(story),
  },
  markStorySeen: {
    method: 'PUT',
    path: '/stories/:id/seen',
    summary: 'Marks a story as seen. Its author is not told.',
    params: byId,
  },
} as const satisfies Routes;
