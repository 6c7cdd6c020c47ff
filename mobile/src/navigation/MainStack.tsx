import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AgentChatScreen } from '../screens/AgentChatScreen';
import { AgentSetupScreen } from '../screens/AgentSetupScreen';
import { AgentStudioScreen } from '../screens/AgentStudioScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ComposeScreen } from '../screens/ComposeScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EarningsScreen } from '../screens/EarningsScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FollowsScreen } from '../screens/FollowsScreen';
import { ModerationQueueScreen } from '../screens/ModerationQueueScreen';
import { MomentCreatorScreen } from '../screens/MomentCreatorScreen';
import { MomentPlayerScreen } from '../screens/MomentPlayerScreen';
import { NewConversationScreen } from '../screens/NewConversationScreen';
import { NewStoryScreen } from '../screens/NewStoryScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PeopleSearchScreen } from '../screens/PeopleSearchScreen';
import { PostScreen } from '../screens/PostScreen';
import { RehearsalScreen } from '../screens/RehearsalScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { BlockedScreen } from '../screens/settings/BlockedScreen';
import { CloseFriendsScreen } from '../screens/settings/CloseFriendsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { NotificationChoicesScreen } from '../screens/settings/NotificationChoicesScreen';
import { RulesScreen } from '../screens/settings/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoriesScreen } from '../screens/StoriesScreen';
import { StudioIdentityScreen } from '../screens/StudioIdentityScreen';
import { StudioKnowledgeScreen } from '../screens/StudioKnowledgeScreen';
import { StudioListingScreen } from '../screens/StudioListingScreen';
import { StudioToneScreen } from '../screens/StudioToneScreen';
import { StudioTopicsScreen } from '../screens/StudioTopicsScreen';
import { UserProfileScreen } from '../screens/UserProfileScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Chat"
        component={ChatScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="NewConversation" component={NewConversationScreen} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Followers" component={FollowsScreen} />
      <Stack.Screen name="Following" component={FollowsScreen} />
      <Stack.Screen name="PeopleSearch" component={PeopleSearchScreen} />
      <Stack.Screen name="Post" component={PostScreen} getId={({ params }) => params.postId} />
      <Stack.Screen
        name="MomentCreator"
        component={MomentCreatorScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="MomentPlayer" component={MomentPlayerScreen} />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen
        name="Stories"
        component={StoriesScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="NewStory" component={NewStoryScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen
        name="AgentChat"
        component={AgentChatScreen}
        getId={({ params }) => params.agentId}
      />
      <Stack.Screen name="AgentSetup" component={AgentSetupScreen} />
      <Stack.Screen name="AgentStudio" component={AgentStudioScreen} />
      <Stack.Screen name="StudioIdentity" component={StudioIdentityScreen} />
      <Stack.Screen name="StudioListing" component={StudioListingScreen} />
      <Stack.Screen name="StudioTone" component={StudioToneScreen} />
      <Stack.Screen name="StudioKnowledge" component={StudioKnowledgeScreen} />
      <Stack.Screen name="StudioTopics" component={StudioTopicsScreen} />
      <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="CloseFriends" component={CloseFriendsScreen} />
      <Stack.Screen name="NotificationChoices" component={NotificationChoicesScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
