import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ThreadEntry } from './threadEntry';

export function useOpenThread({ postId, threadId }: ThreadEntry): () => void {
  const navigation = useAppNavigation();
  return () =>
    postId
      ? navigation.navigate('Post', { postId })
      : navigation.navigate('Chat', { conversationId: threadId });
}
