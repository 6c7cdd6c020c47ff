import type { MusicTrackId } from '@meanwhile/contract';
import daybreak from '../../../../assets/music/daybreak.mp3';
import drift from '../../../../assets/music/drift.mp3';
import harbour from '../../../../assets/music/harbour.mp3';
import kiln from '../../../../assets/music/kiln.mp3';
import lanterns from '../../../../assets/music/lanterns.mp3';
import market from '../../../../assets/music/market.mp3';

export const trackSources: Record<MusicTrackId, { uri: string }> = {
  daybreak: { uri: daybreak },
  kiln: { uri: kiln },
  harbour: { uri: harbour },
  market: { uri: market },
  lanterns: { uri: lanterns },
  drift: { uri: drift },
};
