import type { Destination } from '@meanwhile/contract';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useReplayGift } from '../gifts/useReplayGift';
import { useOpenProfile } from '../profile/useOpenProfile';

export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useAppNavigation();
  const showChat = (conversationId: string): void =>
    navigation.navigate('Chat', { conversationId }, { pop: true });
  const openers: Record<Destination['kind'], (id: string) => unknown> = {
    conversation: showChat,
    person: useOpenProfile(),
    earnings: () => navigation.navigate('Earnings'),
    gift: useReplayGift(),
    post: (postId) => navigation.navigate('Post', { postId }),
    moment: (postId) => navigation.navigate('Post', { postId, isPlayed: true }),
  };
  return ({ kind, id }) => void openers[kind](id);
}
