import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '../../../components/Tappable';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { PersonSummary } from '../../people/PersonSummary';
import { useIsFollowing } from '../../people/useIsFollowing';
import { useOpenProfile } from '../../profile/useOpenProfile';

/** Who the chat is with, in its header. */
export function PeerButton({ peer }: { peer: Person }): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const isNarrow = useIsNarrow();
  const hasCallButtons = useIsFollowing(peer.id);
  return (
    <Tappable
      aria-label={t('profile.open', { name: peer.displayName })}
      onPress={() => openProfile(peer.id)}
    >
      <PersonSummary person={peer} nameLines={1} hideAvatar={isNarrow && hasCallButtons} />
    </Tappable>
  );
}
