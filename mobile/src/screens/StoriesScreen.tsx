import type { ReactElement } from 'react';
import { StoryViewer } from '../features/stories/viewer/StoryViewer';
import type { ScreenProps } from '../navigation/routes';

export function StoriesScreen({ route }: ScreenProps<'Stories'>): ReactElement {
  return <StoryViewer {...route.params} />;
}
