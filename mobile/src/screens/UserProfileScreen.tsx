import type { ReactElement } from 'react';
import { ProfileView } from '../features/profile/ProfileView';
import type { ScreenProps } from '../navigation/routes';

export function UserProfileScreen({ navigation, route }: ScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  return <ProfileView key={userId} userId={userId} onBack={navigation.goBack} />;
}
