import { noteFields } from '@meanwhile/contract';
import type { z } from 'zod';

/** A file has no text of the owner's own. */
export const itemFields = noteFields.partial({ text: true });
export type ItemFields = z.infer<typeof itemFields>;
