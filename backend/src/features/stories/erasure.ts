import { deleting, type Erasure } from '../../jobs/erasure';

export const storyErasures: Erasure[] = [deleting('story_views', 'user_id')];
