import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChatScreen } from '../screens/ChatScreen';
import { NewConversationScreen } from '../screens/NewConversationScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="NewConversation" component={NewConversationScreen} />
    </Stack.Navigator>
  );
}
