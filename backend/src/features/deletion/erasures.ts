import type { Erasure } from '../../jobs/erasure';
import { agentErasures } from '../agents/erasure';
import { callErasures } from '../calls/erasure';
import { feedErasures } from '../feeds/erasure';
import { ratingErasures } from '../hub/erasure';
import { knowledgeErasures } from '../knowledge/erasure';
import { messageErasures } from '../messages/erasure';
import { notificationErasures } from '../notifications/erasure';
import { peopleErasures } from '../people/erasure';
import { postErasures } from '../posts/erasure';
import { settingsErasures } from '../settings/erasure';
import { storyErasures } from '../stories/erasure';
import { uploadErasures } from '../uploads/erasure';

/** In order: what others see counted goes first, and rows go before those that they point at. */
export const erasures: Erasure[] = [
  ...peopleErasures,
  ...ratingErasures,
  ...postErasures,
  ...storyErasures,
  ...feedErasures,
  ...knowledgeErasures,
  ...agentErasures,
  ...callErasures,
  ...messageErasures,
  ...notificationErasures,
  ...settingsErasures,
  ...uploadErasures,
];
