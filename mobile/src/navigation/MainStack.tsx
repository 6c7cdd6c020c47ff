import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
    </Stack.Navigator>
  );
}
