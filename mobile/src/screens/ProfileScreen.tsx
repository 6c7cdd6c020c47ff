import type { ReactElement } from 'react';
import { ProfileView } from '../features/profile/ProfileView';
import { useMe } from '../features/session/useMe';

export function ProfileScreen(): ReactElement {
  return <ProfileView userId={useMe().id} />;
}
