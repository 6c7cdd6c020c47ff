import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignUpForm } from '../features/onboarding/SignUpForm';
import { AddressScreen } from '../screens/onboarding/AddressScreen';
import { BirthDateScreen } from '../screens/onboarding/BirthDateScreen';
import { CodeScreen } from '../screens/onboarding/CodeScreen';
import { NameScreen } from '../screens/onboarding/NameScreen';
import { TooYoungScreen } from '../screens/onboarding/TooYoungScreen';
import { RulesScreen } from '../screens/settings/RulesScreen';
import type { OnboardingRoutes } from './routes';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export function OnboardingStack(): ReactElement {
  return (
    <SignUpForm>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Address" component={AddressScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="BirthDate" component={BirthDateScreen} />
        <Stack.Screen name="Name" component={NameScreen} />
        <Stack.Screen name="TooYoung" component={TooYoungScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
      </Stack.Navigator>
    </SignUpForm>
  );
}
