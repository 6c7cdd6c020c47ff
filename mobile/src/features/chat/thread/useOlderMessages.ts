import { useAppDispatch } from '../../../app/hooks';
import { addToHistory } from '../state/cache';
import { chatApi } from '../state/chatApi';
import type { History } from '../state/history';

interface OlderMessages {
  load(): Promise<void>;
  isLoading: boolean;
  hasFailed: boolean;
}

export function useOlderMessages(id: string, cursor: History['olderCursor']): OlderMessages {
  const dispatch = useAppDispatch();
  const [request, { isLoading, isError }] = chatApi.useLoadOlderMessagesMutation();
  return {
    isLoading,
    hasFailed: isError,
    async load() {
      if (!cursor || isLoading) return;
      const { data } = await request({ id, cursor });
      if (data) dispatch(addToHistory(id, { messages: data.items, olderCursor: data.nextCursor }));
    },
  };
}
