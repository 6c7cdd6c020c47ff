import { z } from 'zod';
import type { Routes } from './route';

/** Case, spaces and an @ in front are forgiven. */
export function confirmsHandle(typed: string, handle: string): boolean {
  return typed.replace(/\s/g, '').replace(/^@/, '').toLowerCase() === handle;
}

export const deletionRoutes = {
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes your account for good. Confirm it with your handle.',
    body: z.object({ handle: z.string() }),
  },
} as const satisfies Routes;
