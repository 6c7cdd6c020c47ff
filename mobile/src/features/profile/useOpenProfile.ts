import { useAppNavigation } from '../../navigation/useAppNavigation';

export function useOpenProfile(): (userId: string) => void {
  const navigation = useAppNavigation();
  return (userId) => navigation.push('UserProfile', { userId });
}
