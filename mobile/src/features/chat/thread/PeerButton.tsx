import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { sizes } from '../../../theme/tokens';
import { PersonSummary } from '../../people/PersonSummary';
import { useIsFollowing } from '../../people/useIsFollowing';
import { useOpenProfile } from '../../profile/useOpenProfile';

/** Who the chat is with, in its header. */
export function PeerButton({ peer }: { peer: Person }): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const isNarrow = useWindowDimensions().width < sizes.narrowScreen;
  const hasCallButtons = useIsFollowing(peer.id);
  return (
    <Tappable
      aria-label={t('profile.open', { name: peer.displayName })}
      onPress={() => openProfile(peer.id)}
    >
      <PersonSummary person={peer} hideAvatar={isNarrow && hasCallButtons} />
    </Tappable>
  );
}
