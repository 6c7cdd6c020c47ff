import { z } from 'zod';
import { byId, type Routes } from './route';

export const greetingRoutes = {
  greet: {
    method: 'POST',
    path: '/users/:id/greeting',
    summary: 'How this person’s Digital Self greets you. They are not told who looked.',
    params: byId,
    /** Null when it does not greet, or could not. */
    answer: z.object({ text: z.string().nullable() }),
  },
} as const satisfies Routes;
