import type { ReactElement } from 'react';
import { AuthorMoments } from '../features/moments/player/AuthorMoments';
import type { ScreenProps } from '../navigation/routes';

export function MomentPlayerScreen({
  navigation,
  route,
}: ScreenProps<'MomentPlayer'>): ReactElement {
  return <AuthorMoments {...route.params} onBack={navigation.goBack} />;
}
