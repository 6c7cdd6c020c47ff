import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { TabRoutes } from '../../../navigation/routes';
import { useMarkSummarySeenMutation } from '../activityApi';

/** Leaving means another tab or another app. Opening a thread from the list keeps it as it is. */
export function useMarkSeenOnLeaving(hasNews: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const [markSeen] = useMarkSummarySeenMutation();

  useEffect(() => {
    if (!hasNews) return;
    const stopWatchingTabs = navigation.addListener('blur', () => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== 'Self') void markSeen();
    });
    const appWatcher = AppState.addEventListener('change', (state) => {
      if (state === 'background' && navigation.isFocused()) void markSeen();
    });
    return () => {
      stopWatchingTabs();
      appWatcher.remove();
    };
  }, [hasNews, markSeen, navigation]);
}
