import { deleting, type Erasure } from '../../jobs/erasure';

export const feedErasures: Erasure[] = [deleting('timelines', 'reader_id')];
