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
  deleteGreeting: {
    method: 'DELETE',
    path: '/me/agent/greetings/:id',
    summary: 'Deletes a greeting, named by its `outputMessageId`. That visitor gets no other.',
    params: byId,
  },
} as const satisfies Routes;
