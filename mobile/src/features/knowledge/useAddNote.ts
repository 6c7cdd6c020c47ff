import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useAddNoteMutation, useUpdateNoteMutation, type Note } from './knowledgeApi';

/** Adds one note, however often saving it is tried. */
export function useAddNote(): (note: Note) => Promise<void> {
  const [clientId] = useState(() => uuid());
  const [add, { isUninitialized: isFirstTry }] = useAddNoteMutation();
  const [update] = useUpdateNoteMutation();

  return async (note) => {
    const { id } = await add({ ...note, clientId }).unwrap();
    // An earlier try may have arrived after all, with other words or a wider audience.
    if (!isFirstTry) await update({ ...note, id }).unwrap();
  };
}
