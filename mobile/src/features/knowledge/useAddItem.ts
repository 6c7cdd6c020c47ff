import type { KnowledgeItem } from '@meanwhile/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { ItemFields } from './itemFields';
import { useAddKnowledgeMutation, useUpdateKnowledgeMutation, type Origin } from './knowledgeApi';

/** Adds one item for each `clientId`, however often saving it is tried. */
export function useAddItem(): (fields: ItemFields, origin: Origin) => Promise<KnowledgeItem> {
  const [add, { isUninitialized: isFirstTry }] = useAddKnowledgeMutation();
  const [update] = useUpdateKnowledgeMutation();

  return async (fields, origin) => {
    const item = await add({ ...fields, ...origin }).unwrap();
    // An earlier try may have arrived after all, with other words or a wider audience.
    return isFirstTry ? item : update({ ...fields, id: item.id }).unwrap();
  };
}

export function useAddNote(actionId?: string): (fields: ItemFields) => Promise<KnowledgeItem> {
  const [clientId] = useState(() => uuid());
  const addItem = useAddItem();
  return (fields) => addItem(fields, { kind: 'note', text: fields.text ?? '', clientId, actionId });
}
