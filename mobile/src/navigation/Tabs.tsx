import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../app/hooks';
import { selectLastTab, tabOpened } from '../app/preferencesSlice';
import type { Glyph, GlyphProps } from '../components/Icon';
import { MarkIcon } from '../components/MarkIcon';
import { TabBar } from '../components/TabBar';
import { useUnreadConversations } from '../features/chat/useUnreadConversations';
import { useThreadsNeedingYou } from '../features/self/useThreadsNeedingYou';
import { FlowScreen } from '../screens/FlowScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { MomentsScreen } from '../screens/MomentsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SelfScreen } from '../screens/SelfScreen';
import { themes } from '../theme/theme';
import { sizes } from '../theme/tokens';
import { ThemeContext, useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function tabIcon(Shape: Glyph): (props: GlyphProps) => ReactElement {
  return ({ color, size }) => <Shape color={color} size={size} strokeWidth={sizes.iconStroke} />;
}

/** Moments are dark in every appearance, and so is the bar that floats over them. */
function MatchingTabBar(props: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const isOverMoments = props.state.routes[props.state.index]?.name === 'Moments';
  return (
    <ThemeContext value={isOverMoments ? themes.dark : theme}>
      <TabBar {...props} />
    </ThemeContext>
  );
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lastTab = useAppSelector(selectLastTab);
  const needingYou = useThreadsNeedingYou();
  const unread = useUnreadConversations();
  return (
    <Tab.Navigator
      initialRouteName={lastTab}
      backBehavior="firstRoute"
      screenListeners={({ route }) => ({ focus: () => dispatch(tabOpened(route.name)) })}
      tabBar={(props) => <MatchingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Flow"
        component={FlowScreen}
        options={{ title: t('tabs.flow'), tabBarIcon: tabIcon(House) }}
      />
      <Tab.Screen
        name="Moments"
        component={MomentsScreen}
        options={{ title: t('tabs.moments'), tabBarIcon: tabIcon(Clapperboard) }}
      />
      <Tab.Screen
        name="Self"
        component={SelfScreen}
        options={{ title: t('tabs.self'), tabBarIcon: tabIcon(MarkIcon), tabBarBadge: needingYou }}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          title: t('tabs.messages'),
          tabBarIcon: tabIcon(MessageCircle),
          tabBarBadge: unread,
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('profile.title'), tabBarIcon: tabIcon(UserRound) }}
      />
    </Tab.Navigator>
  );
}
