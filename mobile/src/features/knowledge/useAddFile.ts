import type { KnowledgeItem } from '@meanwhile/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import type { LocalFile } from '../../device/files';
import type { ItemFields } from './itemFields';
import { useDeleteKnowledgeMutation } from './knowledgeApi';
import { useAddItem } from './useAddItem';

export interface ChosenFile {
  file: LocalFile;
  clientId: string;
}

interface FileAdding {
  /** How much has been uploaded, from 0 to 1. At 1 the server is reading it. */
  progress: number;
  /** Resolves with null if it was cancelled while the server was reading. */
  add(fields: ItemFields): Promise<KnowledgeItem | null>;
}

/** Unmounting cancels: an upload stops, and a file that was already being read is removed again. */
export function useAddFile({ file, clientId }: ChosenFile): FileAdding {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const addItem = useAddItem();
  const [deleteItem] = useDeleteKnowledgeMutation();
  const [progress, setProgress] = useState(0);
  const attempt = useRef<AbortController>(null);

  useEffect(() => () => attempt.current?.abort(), []);

  async function add(fields: ItemFields): Promise<KnowledgeItem | null> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setProgress(0);
    const upload = await dispatch((_dispatch, _getState, { http }) =>
      http.upload({ file, signal, onProgress: setProgress }),
    );
    setProgress(1);
    const item = await addItem(fields, { kind: 'file', uploadId: upload.id, clientId });
    if (!signal.aborted) return item;
    const { error } = await deleteItem(item.id);
    if (error) toast.error(t('studio.file.tooLate', { title: item.title }));
    return null;
  }

  return { progress, add };
}
