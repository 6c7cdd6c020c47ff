import type { FullProfile } from '@meanwhile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CallButtons } from '../calls/CallButtons';
import { FollowButton } from '../people/FollowButton';
import { ProfileCard } from './ProfileCard';
import { TalkCard } from './TalkCard';
import { useMessagePerson } from './useMessagePerson';

/** The top of someone else's profile. */
export function VisitorHeader({ profile }: { profile: FullProfile }): ReactElement {
  const { t } = useTranslation();
  const message = useMessagePerson();
  return (
    <>
      <ProfileCard profile={profile} shortcuts={<CallButtons person={profile} />}>
        <FollowButton grow profile={profile} />
        <Button
          grow
          compact
          variant="secondary"
          icon={MessageCircle}
          label={t('profile.message')}
          onPress={() => message(profile.id)}
        />
      </ProfileCard>
      {profile.agent && <TalkCard owner={profile} agent={profile.agent} />}
    </>
  );
}
