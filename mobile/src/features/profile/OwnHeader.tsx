import type { FullProfile } from '@meanwhile/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { useMe } from '../session/useMe';
import { ProfileCard } from './ProfileCard';
import { StudioCard } from './StudioCard';
import { useCopyProfileLink } from './useCopyProfileLink';

export function OwnHeader({ profile }: { profile: FullProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const me = useMe();
  const copyLink = useCopyProfileLink(me.id);
  return (
    <>
      <ProfileCard
        profile={{ ...profile, ...me }}
        shortcuts={
          <>
            <IconButton
              icon={Wallet}
              label={t('wallet.title')}
              onPress={() => navigation.navigate('Credits')}
            />
            <IconButton
              icon={TrendingUp}
              label={t('earnings.title')}
              onPress={() => navigation.navigate('Earnings')}
            />
            <IconButton icon={Link} label={t('profile.copyLink')} onPress={copyLink} />
          </>
        }
      >
        <Button
          grow
          compact
          icon={isNarrow ? undefined : Pencil}
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon={isNarrow ? undefined : Bookmark}
          label={t('profile.saved')}
          onPress={() => navigation.navigate('Saved')}
        />
      </ProfileCard>
      <StudioCard />
    </>
  );
}
