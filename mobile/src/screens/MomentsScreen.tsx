import type { ReactElement } from 'react';
import { MomentsFeed } from '../features/moments/player/MomentsFeed';

export function MomentsScreen(): ReactElement {
  return <MomentsFeed />;
}
