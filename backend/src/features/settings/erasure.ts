import { deleting, type Erasure } from '../../jobs/erasure';

export const settingsErasures: Erasure[] = [deleting('muted_topics', 'user_id')];
