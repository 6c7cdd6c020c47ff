import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBlockPerson } from '../people/useBlockPerson';
import { SettingsButton } from '../settings/SettingsButton';
import { useMe } from '../session/useMe';
import { MissingProfile } from './MissingProfile';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileTabs } from './ProfileTabs';
import { useProfile } from './useProfile';

interface Props {
  userId: string;
  onBack?(): void;
}

export function ProfileView({ userId, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const isOwn = useMe().id === userId;
  const { profile, error, isMissing, isFetching, refetch } = useProfile(userId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isJustBlocked, setJustBlocked] = useState(false);
  const block = useBlockPerson(userId, setJustBlocked);

  function content(): ReactElement {
    if (profile) return <ProfileTabs profile={profile} isOwn={isOwn} />;
    if (isMissing) return <MissingProfile block={isJustBlocked ? block : undefined} />;
    if (error)
      return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
    return <ProfileSkeleton />;
  }

  const actions = isOwn ? (
    <>
      <IconButton
        icon={UserSearch}
        label={t('people.find')}
        onPress={() => navigation.navigate('PeopleSearch')}
      />
      <SettingsButton />
    </>
  ) : (
    profile && (
      <IconButton icon={Ellipsis} label={t('profile.options')} onPress={() => setMenuOpen(true)} />
    )
  );

  return (
    <Screen bleedBottom>
      <Header title={t('profile.title')} onBack={onBack} actions={actions} />
      {content()}
      {profile && isMenuOpen && (
        <ProfileMenu profile={profile} block={block} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}
