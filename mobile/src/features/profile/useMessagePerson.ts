import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenChat } from '../chat/useOpenChat';

export function useMessagePerson(): (userId: string) => Promise<void> {
  const navigation = useAppNavigation();
  return useOpenChat((conversationId) => {
    if (navigation.isFocused()) navigation.navigate('Chat', { conversationId }, { pop: true });
  });
}
